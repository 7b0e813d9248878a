import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VerificationCard } from '@/components/account/VerificationCard';
import { IncomingInviteCard } from '@/components/invites/IncomingInviteCard';
import { InviteForm } from '@/components/invites/InviteForm';
import { OutgoingInviteCard } from '@/components/invites/OutgoingInviteCard';
import { usePendingInvite } from '@/components/invites/usePendingInvite';
import { Screen } from '@/components/shared/screen/Screen';
import { useIncomingInvites } from '@/lib/stores/invitesStore';
import { useIdentity } from '@/lib/stores/sessionStore';
import { useUser } from '@/lib/stores/userStore';

export default function PartnerLinkRoute(): ReactNode {
  const { t } = useTranslation();
  const identity = useIdentity();
  const incomingInvites = useIncomingInvites();
  const outgoingInvite = usePendingInvite();
  const isLinked = useUser().coupleId !== null;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isLinked && isFocused) router.dismissTo('/');
  }, [isLinked, isFocused]);

  return (
    <Screen title={t('invites.title')} subtitle={t('invites.linkBenefit')}>
      {identity?.isEmailVerified === false ? (
        <VerificationCard email={identity.email} />
      ) : (
        <>
          {incomingInvites.map((invite) => (
            <IncomingInviteCard key={invite.id} invite={invite} />
          ))}
          {outgoingInvite ? <OutgoingInviteCard invite={outgoingInvite} /> : <InviteForm />}
        </>
      )}
    </Screen>
  );
}
