import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField, PasswordField } from '@/components/account/CredentialFields';
import { ActionButton } from '@/components/shared/action/ActionButton';
import { useValidatedForm } from '@/components/shared/form/useValidatedForm';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/screen/Screen';
import { signInFormSchema } from '@/domain/account/credentials';
import { requestEmailChange } from '@/lib/stores/accountStore';
import { useUser } from '@/lib/stores/userStore';

export default function CorrectEmailRoute(): ReactNode {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useValidatedForm({
    schema: signInFormSchema,
    defaultValues: { email: useUser().email, password: '' },
    onSubmit: async (credentials) => {
      await requestEmailChange(credentials);
      setRecipient(credentials.email);
    },
  });
  return (
    <Screen title={t('account.correctEmail')}>
      <EmailField form={form} name="email" label={t('account.correctedEmail')} />
      <PasswordField form={form} name="password" />
      <ActionButton action={form} label={t('account.sendConfirmation')} />
      {recipient !== null && (
        <Notice kind="success" message={t('account.confirmationSent', { email: recipient })} />
      )}
    </Screen>
  );
}
