import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { passwordFormSchema } from '@/domain/account/credentials';
import { deleteAccount } from '@/lib/stores/accountStore';

import { PasswordField } from './CredentialFields';
import { ActionButton } from '../shared/action/ActionButton';
import { useValidatedForm } from '../shared/form/useValidatedForm';
import { showToast } from '../shared/overlays/overlayHost';

export function DeleteAccountForm(): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      await deleteAccount(password);
      showToast(t('account.deleted'));
    },
  });
  return (
    <>
      {/* The return key must not delete an account. */}
      <PasswordField
        form={form}
        name="password"
        hint={t('account.deletePasswordHint')}
        onSubmitEditing={undefined}
      />
      <ActionButton action={form} variant="danger" label={t('account.deleteForever')} />
    </>
  );
}
