import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { formatDate } from '@/domain/shared/format';
import type { SituationRequest } from '@/domain/situations/request';
import { useLanguage } from '@/lib/stores/languageStore';
import { deleteSuggestion } from '@/lib/stores/savedSuggestionsStore';
import { discardRequest } from '@/lib/stores/situationsStore';

import { SITUATION_ICONS } from './situationIcons';
import { Card } from '../shared/Card';
import { Icon, IconBox } from '../shared/Icon';
import { ConfirmButton } from '../shared/overlays/ConfirmButton';
import { Caption, Text } from '../shared/Text';

export function SavedSuggestionCard({ request }: { request: SituationRequest }): ReactNode {
  const { t } = useTranslation();
  const date = formatDate(request.createdAt, useLanguage());
  const title = request.suggestion?.title;

  async function deleteRequest(): Promise<void> {
    await deleteSuggestion(request);
    discardRequest(request.id);
  }

  return (
    <Card groupLabel={title} className="pb-2">
      <Pressable
        role="button"
        onPress={() => router.push(`/situations/suggestions/${request.id}`)}
        className="flex-row items-center gap-3 active:opacity-70"
      >
        <IconBox name={SITUATION_ICONS[request.kind]} />
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <Icon name="chevron-forward" color="muted" size="small" />
      </Pressable>
      <View className="flex-row flex-wrap items-center justify-between">
        <Caption>{date}</Caption>
        <ConfirmButton
          key={request.id}
          variant="link"
          label={t('situations.delete')}
          title={t('situations.deleteTitle')}
          message={t('situations.deleteHelp')}
          confirmLabel={t('situations.confirmDelete')}
          isDestructive
          onConfirm={deleteRequest}
        />
      </View>
    </Card>
  );
}
