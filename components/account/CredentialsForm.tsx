import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  PASSWORD_MIN_LENGTH,
  signInFormSchema,
  signUpFormSchema,
  type Credentials,
} from '@/domain/account/credentials';
import { prepareSignIn } from '@/lib/stores/accountStore';

import { EmailField, PasswordField } from './CredentialFields';
import { ActionButton } from '../shared/action/ActionButton';
import { useValidatedForm } from '../shared/form/useValidatedForm';

interface CredentialsFormProps {
  submitLabel: string;
  isNewPassword?: boolean;
  onSubmit: (credentials: Credentials) => Promise<void>;
}

export function CredentialsForm({
  submitLabel,
  isNewPassword,
  onSubmit,
}: CredentialsFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: isNewPassword ? signUpFormSchema : signInFormSchema,
    defaultValues: { email: '', password: '' },
    onSubmit,
  });
  return (
    <>
      <EmailField
        form={form}
        name="email"
        label={t('account.email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusHandlers.get('password')?.()}
        onFocus={prepareSignIn}
      />
      <PasswordField
        form={form}
        name="password"
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        hint={isNewPassword ? t('account.passwordHint', { min: PASSWORD_MIN_LENGTH }) : undefined}
      />
      <ActionButton action={form} label={submitLabel} />
    </>
  );
}
