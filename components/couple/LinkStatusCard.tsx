import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '@/domain/shared/format';
import { useIncomingInvites } from '@/lib/stores/invitesStore';
import { useLanguage } from '@/lib/stores/languageStore';
import { useIdentity } from '@/lib/stores/sessionStore';

import { useCoupleContext } from './CoupleContext';
import { VerificationCard } from '../account/VerificationCard';
import { usePendingInvite } from '../invites/OutgoingInviteCard';
import { Card } from '../shared/Card';
import { IconBox } from '../shared/Icon';
import { NavigationCard } from '../shared/NavigationCard';
import { SpringEntrance } from '../shared/SpringEntrance';
import { Caption, Text } from '../shared/Text';

export function LinkedCard(): ReactNode {
  const { t } = useTranslation();
  const { couple, userName, partnerName } = useCoupleContext();
  const date = formatDate(couple.linkedAt, useLanguage());
  return (
    <SpringEntrance>
      <Card className="flex-row items-center">
        <IconBox name="infinite-outline" />
        <View className="flex-1 gap-1">
          <Text variant="heading">{t('couple.names', { userName, partnerName })}</Text>
          <Caption>{t('couple.linkedSince', { date })}</Caption>
        </View>
      </Card>
    </SpringEntrance>
  );
}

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
