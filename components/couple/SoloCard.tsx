import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIncomingInvites } from '@/lib/stores/invitesStore';
import { useIdentity } from '@/lib/stores/sessionStore';

import { VerificationCard } from '../account/VerificationCard';
import { usePendingInvite } from '../invites/usePendingInvite';
import { NavigationCard } from '../shared/NavigationCard';

export function SoloCard(): ReactNode {
  const { t } = useTranslation();
  const identity = useIdentity();
  const [incomingInvite] = useIncomingInvites();
  const outgoingInvite = usePendingInvite();
  const openLink = (): void => router.push('/link');

  if (identity?.isEmailVerified === false) return <VerificationCard email={identity.email} />;
  if (incomingInvite) {
    const title = t('invites.invitedBy', { name: incomingInvite.fromName });
    return (
      <NavigationCard
        icon="mail-open-outline"
        title={title}
        description={incomingInvite.fromEmail}
        isUsersTurn
        onPress={openLink}
      />
    );
  }
  if (outgoingInvite) {
    return (
      <NavigationCard
        icon="hourglass-outline"
        title={t('invites.waiting')}
        description={outgoingInvite.toEmail}
        onPress={openLink}
      />
    );
  }
  return (
    <NavigationCard
      icon="link-outline"
      title={t('invites.linkWithPartner')}
      description={t('invites.linkBenefit')}
      onPress={openLink}
    />
  );
}
