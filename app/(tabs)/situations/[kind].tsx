import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SituationForm } from '@/components/featureScreens';
import { HelpCard } from '@/components/safety/HelpCard';
import { Screen } from '@/components/shared/screen/Screen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { situationKindSchema } from '@/domain/situations/definitions';
import { useIsLatestCallFlagged } from '@/lib/stores/situationsStore';

export default function SituationFormRoute(): ReactNode {
  const { t } = useTranslation();
  const kind = situationKindSchema.safeParse(useLocalSearchParams().kind).data;
  // Flagged text must not wait behind the help screen, so a flag remounts the form empty.
  const isFlagged = useIsLatestCallFlagged();
  if (!kind) return <NotFoundScreen />;
  return (
    <Screen showsAd title={t(`situations.kinds.${kind}.title`)} contentKey={`${kind}/${isFlagged}`}>
      {kind === 'reconcile' && <HelpCard />}
      <SituationForm kind={kind} />
    </Screen>
  );
}
