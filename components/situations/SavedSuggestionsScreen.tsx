import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentList } from '@/lib/stores/core/useCollection';
import { savedSuggestions } from '@/lib/stores/savedSuggestionsStore';
import { deleteAllRequests } from '@/lib/stores/situationsStore';
import { useUser } from '@/lib/stores/userStore';

import { SavedSuggestionCard } from './SavedSuggestionCard';
import { ConfirmButton } from '../shared/overlays/ConfirmButton';
import { CollectionScreen } from '../shared/screen/CollectionScreen';
import { StatusCard } from '../shared/StatusCard';

export function SavedSuggestionsScreen(): ReactNode {
  const { t } = useTranslation();
  // Also offered when nothing is saved, because it deletes unsaved requests too.
  const deleteAllButton = (
    <ConfirmButton
      variant="link"
      icon="trash-outline"
      label={t('situations.deleteAll')}
      title={t('situations.deleteAllTitle')}
      message={t('situations.deleteAllHelp')}
      confirmLabel={t('situations.confirmDeleteAll')}
      isDestructive
      onConfirm={deleteAllRequests}
    />
  );
  return (
    <CollectionScreen
      title={t('situations.saved')}
      list={useDocumentList(savedSuggestions, useUser())}
      renderRow={(request) => <SavedSuggestionCard request={request} />}
      emptyState={
        <StatusCard
          icon="bookmark-outline"
          title={t('situations.noneSaved')}
          description={t('situations.noneSavedHelp')}
        />
      }
      footer={deleteAllButton}
    />
  );
}
