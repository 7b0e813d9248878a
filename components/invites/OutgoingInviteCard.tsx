import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type OutgoingInvite } from '@/domain/invites/invite';
import { formatDate } from '@/domain/shared/format';
import { useLanguage } from '@/lib/stores/languageStore';
import { sendCommand } from '@/lib/stores/sendCommand';

import { ActionButton } from '../shared/action/ActionButton';
import { useAction } from '../shared/action/useAction';
import { ShareButton } from '../shared/ShareButton';
import { StatusCard } from '../shared/StatusCard';

export function OutgoingInviteCard({ invite }: { invite: OutgoingInvite }): ReactNode {
  const { t } = useTranslation();
  const email = invite.toEmail;
  const date = formatDate(invite.expiresAt, useLanguage());
  const cancel = useAction(() => sendCommand('cancelInvite', { inviteId: invite.id }));
  return (
    <StatusCard
      icon="hourglass-outline"
      title={t('invites.waiting')}
      description={t('invites.waitingHelp', { email, date })}
    >
      <ShareButton message={t('invites.shareMessage', { email })} />
      <ActionButton action={cancel} variant="link" label={t('invites.cancel')} />
    </StatusCard>
  );
}
