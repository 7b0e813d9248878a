import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { emailFormSchema } from '@/domain/account/credentials';
import { sendCommand } from '@/lib/stores/sendCommand';
import { useUser } from '@/lib/stores/userStore';

import { EmailField } from '../account/CredentialFields';
import { ActionButton } from '../shared/action/ActionButton';
import { useRequestId } from '../shared/action/useRequestId';
import { Card } from '../shared/Card';
import { useValidatedForm } from '../shared/form/useValidatedForm';
import { Notice } from '../shared/Notice';

/** Shown while no invite is pending, so an outgoing invite here is an expired one. */
export function InviteForm(): ReactNode {
  const { t } = useTranslation();
  const expiredInvite = useUser().outgoingInvite;
  const getRequestId = useRequestId();
  const form = useValidatedForm({
    schema: emailFormSchema,
    defaultValues: { email: expiredInvite?.toEmail ?? '' },
    onSubmit: ({ email }) =>
      sendCommand('sendInvite', { inviteId: getRequestId(email), toEmail: email }),
  });
  return (
    <Card>
      {expiredInvite && <Notice message={t('invites.expired')} />}
      <EmailField
        form={form}
        name="email"
        label={t('invites.partnerEmail')}
        hint={t('invites.partnerEmailHint')}
        autoComplete="off"
      />
      <ActionButton action={form} label={t('invites.send')} />
    </Card>
  );
}
