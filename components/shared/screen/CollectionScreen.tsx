import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Loadable } from '@/lib/stores/core/loadable';
import type { DocumentList } from '@/lib/stores/core/useCollection';

import { ActionButton } from '../action/ActionButton';
import { useAction } from '../action/useAction';
import { UnavailableCard } from '../LoadBoundary';
import { Notice } from '../Notice';
import { ListScreen } from './ListScreen';
import type { FrameProps, HeadingProps } from './ScreenFrame';

interface CollectionScreenProps<Document> extends FrameProps, HeadingProps {
  list: Loadable<DocumentList<Document>>;
  isListed?: (document: Document) => boolean;
  renderRow: (document: Document) => ReactNode;
  emptyState: ReactNode;
  /** Shown above the rows, if there are any. */
  children?: ReactNode;
}

function LoadOlderButton({ loadOlder }: { loadOlder: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const action = useAction(loadOlder);
  if (!action.isAvailable) return <Notice message={t('common.olderNeedsConnection')} />;
  return <ActionButton action={action} variant="secondary" label={t('common.showOlder')} />;
}

/** A paged list of a cached collection, with its loading, offline, error and empty states. */
export function CollectionScreen<Document extends { id: string }>({
  list,
  isListed = () => true,
  emptyState,
  children,
  ...listProps
}: CollectionScreenProps<Document>): ReactNode {
  const { documents, loadOlder } =
    list.status === 'ready' ? list.value : { documents: [], loadOlder: null };
  const rows = documents.filter(isListed);
  const isEmpty = list.status === 'ready' && rows.length === 0 && !loadOlder;
  return (
    <ListScreen
      {...listProps}
      recyclesRows
      rows={rows}
      getKey={({ id }) => id}
      afterRows={loadOlder && <LoadOlderButton loadOlder={loadOlder} />}
    >
      {list.status !== 'ready' && <UnavailableCard state={list} />}
      {isEmpty && emptyState}
      {rows.length > 0 && children}
    </ListScreen>
  );
}
