import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SituationRequest, Suggestion } from '@/domain/situations/request';
import { saveSuggestion } from '@/lib/stores/savedSuggestionsStore';
import type { SuggestionQuery } from '@/lib/stores/situationsStore';

import { RepeatRequestButton } from './RepeatRequestButton';
import { SuggestionEntries, useDisplayedEntries } from './SuggestionEntries';
import { ActionButton } from '../shared/action/ActionButton';
import { useAction } from '../shared/action/useAction';
import { Badge } from '../shared/Badge';
import { Notice } from '../shared/Notice';
import { ShareButton } from '../shared/ShareButton';
import { Caption, Text } from '../shared/Text';
import { useAnnouncement } from '../shared/useAnnouncement';

interface SuggestionResultProps {
  request: SituationRequest;
  suggestion: Suggestion;
  query?: SuggestionQuery;
}

export function SuggestionResult({ request, suggestion, query }: SuggestionResultProps): ReactNode {
  const { t } = useTranslation();
  const entries = useDisplayedEntries(request.kind, suggestion.entries);
  const save = useAction(() => saveSuggestion(request));
  const paragraphs = entries.map(({ label, heading, body }) => `${label} ${heading}\n${body}`);
  useAnnouncement(suggestion.title);
  return (
    <>
      <View role="status" className="gap-2">
        <Badge label={t('situations.writtenByAi')} color="neutral" />
        <Text variant="heading" headingLevel={2}>
          {suggestion.title}
        </Text>
        <Text color="muted">{suggestion.summary}</Text>
      </View>
      <SuggestionEntries kind={request.kind} entries={entries} />
      <Caption>{t('situations.aiCaution')}</Caption>
      <View className="gap-3">
        {request.saved ? (
          <Notice kind="success" message={t('situations.isSaved')} />
        ) : (
          <ActionButton action={save} icon="bookmark-outline" label={t('situations.save')} />
        )}
        <RepeatRequestButton
          query={query}
          variant="secondary"
          label={t('situations.regenerate')}
          // A new screen, so that Back returns to this suggestion.
          onRequested={(requestId) => router.push(`/situations/suggestions/${requestId}`)}
        />
        <ShareButton
          label={t('situations.share')}
          message={[suggestion.title, ...paragraphs, t('situations.writtenByAi')].join('\n\n')}
        />
      </View>
    </>
  );
}
