import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/domain/shared/format';
import { openInTab } from '@/lib/navigation';
import { useCouple } from '@/lib/stores/coupleStore';
import { useLanguage } from '@/lib/stores/languageStore';
import { useUser } from '@/lib/stores/userStore';

import { useCoupleView } from './CoupleContext';
import { NavigationCard } from '../shared/NavigationCard';
import { Section } from '../shared/Section';

export type CoupleFeature = 'rules' | 'quiz';

function PastCoupleCard({
  coupleId,
  feature,
}: {
  coupleId: string;
  feature: CoupleFeature;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const view = useCoupleView(useCouple(coupleId));
  if (!view?.couple.unlinkedAt) return null;
  return (
    <NavigationCard
      icon="archive-outline"
      tone={feature}
      title={t(`${feature}.historyWith`, { name: view.partnerName })}
      description={t('couple.unlinkedOn', { date: formatDate(view.couple.unlinkedAt, language) })}
      onPress={() => openInTab({ pathname: `/${feature}/history`, params: { coupleId } })}
    />
  );
}

export function PastCouples({ features }: { features: CoupleFeature[] }): ReactNode {
  const { t } = useTranslation();
  const { pastCoupleIds } = useUser();
  if (pastCoupleIds.length === 0) return null;
  return (
    <Section title={t('couple.pastLinks')}>
      {pastCoupleIds.flatMap((coupleId) =>
        features.map((feature) => (
          <PastCoupleCard key={coupleId + feature} coupleId={coupleId} feature={feature} />
        )),
      )}
    </Section>
  );
}
