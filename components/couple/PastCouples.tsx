import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Couple } from '@/domain/couple/couple';
import { type CoupleFeature, hasHistory } from '@/domain/couple/history';
import { formatDate } from '@/domain/shared/format';
import { openInTab } from '@/lib/navigation';
import { usePastCouples } from '@/lib/stores/coupleStore';
import { useLanguage } from '@/lib/stores/languageStore';

import { useCoupleView } from './CoupleContext';
import { NavigationCard } from '../shared/NavigationCard';
import { Section } from '../shared/Section';

function PastCoupleCard({
  couple,
  feature,
}: {
  couple: Couple;
  feature: CoupleFeature;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const view = useCoupleView(couple);
  if (!view?.couple.unlinkedAt) return null;
  return (
    <NavigationCard
      icon="archive-outline"
      tone={feature}
      title={t(`${feature}.historyWith`, { name: view.partnerName })}
      description={t('couple.unlinkedOn', { date: formatDate(view.couple.unlinkedAt, language) })}
      onPress={() =>
        openInTab({ pathname: `/${feature}/history`, params: { coupleId: couple.id } })
      }
    />
  );
}

export function PastCouples({ features }: { features: CoupleFeature[] }): ReactNode {
  const { t } = useTranslation();
  const cards = usePastCouples().flatMap((couple) =>
    features
      .filter((feature) => hasHistory(couple, feature))
      .map((feature) => (
        <PastCoupleCard key={couple.id + feature} couple={couple} feature={feature} />
      )),
  );
  return cards.length > 0 && <Section title={t('couple.pastLinks')}>{cards}</Section>;
}
