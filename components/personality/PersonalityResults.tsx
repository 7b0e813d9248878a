import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPartnerId } from '@/domain/couple/couple';
import { getCompatibility } from '@/domain/personality/compatibility';
import { TRAITS, type Trait, type Traits } from '@/domain/personality/traits';
import { useActiveCouple } from '@/lib/stores/coupleStore';
import { savePersonalityAnswers } from '@/lib/stores/personalityStore';
import { useUser } from '@/lib/stores/userStore';

import { CompatibilityCard } from './CompatibilityCard';
import { RadarChart, SeriesKey, type ChartSeries } from './RadarChart';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Notice } from '../shared/Notice';
import { ConfirmButton } from '../shared/overlays/ConfirmButton';
import { Section } from '../shared/Section';
import { Caption, Text } from '../shared/Text';

function TraitCard({ trait, series }: { trait: Trait; series: ChartSeries[] }): ReactNode {
  const { t } = useTranslation();
  const name = t(`personality.traits.${trait}.name`);
  return (
    <Card groupLabel={name}>
      <View className="gap-1">
        <Text variant="strong" headingLevel={3}>
          {name}
        </Text>
        <Caption>{t(`personality.traits.${trait}.meaning`)}</Caption>
      </View>
      {series.map((entry) => (
        <View key={entry.owner} accessible className="flex-row items-center justify-between gap-3">
          <SeriesKey series={entry} />
          <Text variant="strong" className="shrink-0">
            {entry.traits[trait]}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function PersonalityResults({ traits }: { traits: Traits }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const couple = useActiveCouple();
  const partner = couple?.members[getPartnerId(couple, user.id)];
  const series: ChartSeries[] = [{ owner: 'user', name: user.displayName, traits }];
  if (partner?.traits)
    series.push({ owner: 'partner', name: partner.displayName, traits: partner.traits });

  return (
    <>
      <Card>
        <RadarChart series={series} />
      </Card>
      {partner?.traits ? (
        <CompatibilityCard compatibility={getCompatibility(traits, partner.traits)} />
      ) : (
        <Notice
          message={
            partner
              ? t('personality.partnerPending', { name: partner.displayName })
              : t('personality.solo')
          }
        />
      )}
      <Section title={t('personality.fiveTraits')}>
        {TRAITS.map((trait) => (
          <TraitCard key={trait} trait={trait} series={series} />
        ))}
      </Section>
      <Button
        variant="secondary"
        label={t('personality.retake')}
        onPress={() => router.push('/personality/test')}
      />
      <ConfirmButton
        variant="link"
        label={t('personality.remove')}
        title={t('personality.removeTitle')}
        message={t('personality.removeHelp')}
        confirmLabel={t('personality.confirmRemove')}
        isDestructive
        onConfirm={() => savePersonalityAnswers(null)}
      />
    </>
  );
}
