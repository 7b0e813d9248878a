import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/account/CredentialFields';
import { ActionButton } from '@/components/shared/action/ActionButton';
import { useValidatedForm } from '@/components/shared/form/useValidatedForm';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/screen/Screen';
import { emailFormSchema } from '@/domain/account/credentials';
import { requestPasswordReset } from '@/lib/stores/accountStore';

export default function ResetPasswordRoute(): ReactNode {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useValidatedForm({
    schema: emailFormSchema,
    defaultValues: { email: '' },
    onSubmit: async ({ email }) => {
      await requestPasswordReset(email);
      setRecipient(email);
    },
  });
  return (
    <Screen title={t('account.resetPassword')} subtitle={t('account.resetPasswordHelp')}>
      <EmailField form={form} name="email" label={t('account.email')} />
      <ActionButton action={form} label={t('account.sendResetLink')} />
      {recipient !== null && (
        <Notice kind="success" message={t('account.resetLinkSent', { email: recipient })} />
      )}
    </Screen>
  );
}
