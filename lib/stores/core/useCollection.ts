import { useCallback, useEffect, useMemo } from 'react';

import type { RevisedDocument } from '@/lib/firestore/revisedCollections';

import { reportSyncFailure, useConnection, useSyncAttempt } from '../connectionStore';
import type { CachedCollection, CollectionParent } from './cachedCollection';
import { EMPTY_SNAPSHOT, getContiguousDocuments } from './collectionSnapshot';
import { useDeviceSelector, useDeviceValue } from './deviceStore';
import { createReady, useFetchedValue, useUnavailable, type Loadable } from './loadable';

export interface DocumentList<Document> {
  /** Most recently changed first. */
  documents: Document[];
  /** Null when the list is complete. */
  loadOlder: (() => Promise<void>) | null;
}

/** Keeps the device's copy of the collection at the revision that `parent` announces. Returns whether it is there. */
export function useCollectionSync<
  Parent extends CollectionParent,
  Document extends RevisedDocument,
>(collection: CachedCollection<Parent, Document>, parent: Parent): boolean {
  const { revision, resetRevision } = collection.options.getRevision(parent);
  const isOnline = useConnection() === 'online';
  const attempt = useSyncAttempt();
  useEffect(() => {
    if (isOnline) collection.sync(parent.id, { revision, resetRevision }).catch(reportSyncFailure);
  }, [collection, parent.id, revision, resetRevision, isOnline, attempt]);
  const syncedRevision = useDeviceSelector(
    collection.snapshots,
    parent.id,
    (snapshot) => snapshot?.syncedRevision,
  );
  return (syncedRevision ?? 0) >= revision;
}

export function useDocumentList<Parent extends CollectionParent, Document extends RevisedDocument>(
  collection: CachedCollection<Parent, Document>,
  parent: Parent,
): Loadable<DocumentList<Document>> {
  const storedSnapshot = useDeviceValue(collection.snapshots, parent.id);
  const snapshot = storedSnapshot ?? EMPTY_SNAPSHOT;
  const documents = useMemo(() => getContiguousDocuments<Document>(snapshot), [snapshot]);
  const unavailable = useUnavailable();

  if (storedSnapshot === undefined) return { status: 'loading' };
  const isCurrent = snapshot.syncedRevision >= collection.options.getRevision(parent).revision;
  if (documents.length === 0 && !isCurrent) return unavailable;
  const loadOlder = (): Promise<void> => collection.loadOlder(parent.id);
  return createReady({ documents, loadOlder: snapshot.gapBelow === null ? null : loadOlder });
}

/** The document whose `field` equals `value`, from the cache or else the server. Null if there is none. */
export function useDocument<Parent extends CollectionParent, Document extends RevisedDocument>(
  collection: CachedCollection<Parent, Document>,
  parentId: string,
  field: keyof Document & string,
  value: string | number | null,
): Loadable<Document | null> {
  const cachedDocument = useDeviceSelector(
    collection.snapshots,
    parentId,
    (snapshot) => snapshot?.documents.find((document) => document[field] === value) ?? null,
  );
  const fetchDocument = useCallback(
    async () => (value === null ? null : collection.fetchOne(parentId, field, value)),
    [collection, parentId, field, value],
  );
  const fetched = useFetchedValue(value !== null && cachedDocument === null ? fetchDocument : null);

  if (value === null) return createReady(null);
  if (cachedDocument === undefined) return { status: 'loading' };
  return cachedDocument ? createReady(cachedDocument) : fetched;
}
