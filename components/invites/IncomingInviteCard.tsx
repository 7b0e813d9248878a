import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invite } from '@/domain/invites/invite';
import { playSuccessHaptic } from '@/lib/platform/haptics';
import { sendCommand } from '@/lib/stores/sendCommand';

import { ActionButton } from '../shared/action/ActionButton';
import { useAction } from '../shared/action/useAction';
import { Checkbox } from '../shared/Checkbox';
import { ConfirmButton } from '../shared/overlays/ConfirmButton';
import { StatusCard } from '../shared/StatusCard';

export function IncomingInviteCard({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const [blocksSender, setBlocksSender] = useState(false);
  const accept = useAction(async () => {
    await sendCommand('acceptInvite', { inviteId: invite.id });
    playSuccessHaptic();
  });
  return (
    <StatusCard
      icon="mail-open-outline"
      title={t('invites.invitedBy', { name: invite.fromName })}
      description={t('invites.invitedByHelp', { email: invite.fromEmail })}
    >
      <ActionButton action={accept} label={t('invites.accept')} />
      <ConfirmButton
        variant="secondary"
        label={t('invites.decline')}
        title={t('invites.declineTitle')}
        message={t('invites.declineHelp')}
        confirmLabel={t('invites.confirmDecline')}
        onConfirm={() => sendCommand('declineInvite', { inviteId: invite.id, blocksSender })}
      >
        <Checkbox label={t('invites.block')} isChecked={blocksSender} onChange={setBlocksSender} />
      </ConfirmButton>
    </StatusCard>
  );
}
