import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/lib/navigation';
import { discardRequest, requestSuggestion } from '@/lib/stores/situationsStore';

import { ConsentCard } from './ConsentCard';
import { SuggestionFailure } from './SuggestionFailure';
import { SuggestionResult } from './SuggestionResult';
import { useSuggestionView } from './useSuggestionView';
import { HelpCard } from '../safety/HelpCard';
import { SafetyConcernScreen } from '../safety/SafetyConcernScreen';
import { LoadingIndicator } from '../shared/LoadBoundary';
import { FallbackScreen, Screen } from '../shared/screen/Screen';

export function SuggestionScreen({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const { state, kind, query } = useSuggestionView(requestId);
  const isFlagged = state.status === 'failed' && state.failure === 'safetyConcern';

  // Flagged text stays in memory only while the user can still dismiss the concern.
  const discardFlaggedText = useEffectEvent(() => {
    if (isFlagged) discardRequest(requestId);
  });
  useEffect(() => () => discardFlaggedText(), []);

  async function dismissConcern(): Promise<void> {
    if (!query) return goBack();
    const newQuery = { ...query, requestId: randomUUID(), isSafetyConcernDismissed: true };
    await requestSuggestion(newQuery);
    router.setParams({ requestId: newQuery.requestId });
  }

  const title = t('situations.suggestion');
  if (state.status === 'unknown') return <FallbackScreen title={title} state={state.lookup} />;
  if (isFlagged) return <SafetyConcernScreen onDismiss={dismissConcern} />;
  return (
    <Screen title={title} contentKey={state.status} showsAd={state.status !== 'needsConsent'}>
      {state.status === 'needsConsent' && query && <ConsentCard query={query} />}
      {state.status === 'pending' && <LoadingIndicator label={t('situations.thinking')} />}
      {state.status === 'succeeded' && (
        <SuggestionResult request={state.request} suggestion={state.suggestion} query={query} />
      )}
      {state.status === 'failed' && kind && (
        <SuggestionFailure kind={kind} failure={state.failure} query={query} />
      )}
      {kind === 'reconcile' && <HelpCard />}
    </Screen>
  );
}
