import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SituationKind } from '@/domain/situations/definitions';
import type { FailureCode } from '@/lib/failure';
import type { SuggestionQuery } from '@/lib/stores/situationsStore';

import { RepeatRequestButton } from './RepeatRequestButton';
import { SuggestionEntries, useDisplayedEntries } from './SuggestionEntries';
import { FailureNotice } from '../shared/action/FailureNotice';
import { Notice } from '../shared/Notice';
import { Text } from '../shared/Text';

interface SuggestionFailureProps {
  kind: SituationKind;
  /** Null if the model failed. */
  failure: FailureCode | null;
  query?: SuggestionQuery;
}

export function SuggestionFailure({ kind, failure, query }: SuggestionFailureProps): ReactNode {
  const { t } = useTranslation();
  const plainSteps = useDisplayedEntries(kind, []);
  return (
    <>
      {failure ? (
        <FailureNotice failure={failure} />
      ) : (
        <Notice kind="error" message={t('situations.failed')} />
      )}
      {failure !== 'suggestionLimit' && (
        <RepeatRequestButton
          query={query}
          keepsRequestId={failure === 'unreachable'}
          label={t('common.retry')}
          onRequested={(requestId) => router.setParams({ requestId })}
        />
      )}
      {plainSteps.length > 0 && <Text color="muted">{t('situations.plainSteps')}</Text>}
      <SuggestionEntries kind={kind} entries={plainSteps} />
    </>
  );
}
