import type { Schema } from '@/domain/shared/primitives';
import type { CollectionRevision } from '@/domain/shared/revision';
import type { DocumentSource } from '@/lib/firestore/documents';
import {
  fetchByField,
  fetchPage,
  MAX_REVISION,
  type RevisedDocument,
  type RevisionPage,
} from '@/lib/firestore/revisedCollections';

import {
  applyKnownWrite,
  countBytes,
  createSnapshotSchema,
  EMPTY_SNAPSHOT,
  mergeDocuments,
  trimSnapshot,
  type CollectionSnapshot,
} from './collectionSnapshot';
import { DeviceStore } from './deviceStore';
import { getSessionScope, onSessionScopeClose } from './sessionScope';

/** The couple or user under which a collection lives. */
export interface CollectionParent {
  id: string;
}

interface CachedCollectionOptions<Parent, Document> {
  name: string;
  schema: Schema<Document>;
  getPath: (parentId: string) => string;
  getRevision: (parent: Parent) => CollectionRevision;
  /** The device storage that one parent's documents may take. */
  getBudgetBytes: () => number;
  /** The newest matching document is stored whatever the budget. */
  isPinned?: (document: Document) => boolean;
}

type SnapshotChange<Document> = (
  snapshot: CollectionSnapshot<Document>,
) => CollectionSnapshot<Document> | Promise<CollectionSnapshot<Document>>;

/** A Firestore collection that is cached on the device and synced by revision, without a listener. */
export class CachedCollection<Parent extends CollectionParent, Document extends RevisedDocument> {
  readonly options: CachedCollectionOptions<Parent, Document>;
  readonly snapshots: DeviceStore<CollectionSnapshot<Document>>;
  private readonly queues = new Map<string, Promise<unknown>>();

  constructor(options: CachedCollectionOptions<Parent, Document>) {
    this.options = options;
    this.snapshots = new DeviceStore({
      area: 'cache',
      name: options.name,
      schema: createSnapshotSchema(options.schema),
    });
    onSessionScopeClose(() => this.queues.clear());
  }

  getSource(parentId: string): DocumentSource<Document> {
    return { path: this.options.getPath(parentId), schema: this.options.schema };
  }

  /** Fetches what changed up to `target`, newest first, until the budget is full. */
  sync(parentId: string, target: CollectionRevision): Promise<void> {
    return this.update(parentId, async (cached) => {
      if (cached.syncedRevision >= target.revision) return cached;
      const known = cached.syncedRevision < target.resetRevision ? EMPTY_SNAPSHOT : cached;
      const documents: Document[] = [];
      let before: number | null = MAX_REVISION;
      while (before !== null && countBytes(documents) < this.options.getBudgetBytes()) {
        const page: RevisionPage<Document> = await fetchPage(this.getSource(parentId), {
          after: known.syncedRevision,
          before,
        });
        documents.push(...page.documents);
        before = page.nextBefore;
      }
      const syncedRevision = target.revision;
      // The unfetched revisions may have changed any known document, so none is kept.
      if (before !== null) return { documents, syncedRevision, gapBelow: before };
      return { ...known, documents: mergeDocuments(known.documents, documents), syncedRevision };
    });
  }

  loadOlder(parentId: string): Promise<void> {
    return this.update(parentId, async (snapshot) => {
      if (snapshot.gapBelow === null) return snapshot;
      const page = await fetchPage(this.getSource(parentId), {
        after: 0,
        before: snapshot.gapBelow,
      });
      const documents = mergeDocuments(snapshot.documents, page.documents);
      return { ...snapshot, documents, gapBelow: page.nextBefore };
    });
  }

  /** Fetches one document without waiting for a sync in progress. */
  async fetchOne(
    parentId: string,
    field: keyof Document & string,
    value: string | number,
  ): Promise<Document | null> {
    const scope = getSessionScope();
    const document = await fetchByField(this.getSource(parentId), field, value);
    if (document && scope.isActive) this.insert(parentId, document);
    return document;
  }

  /** Adds a document that arrived outside a sync, such as in a callable's reply. */
  insert(parentId: string, document: Document): void {
    void this.update(parentId, (snapshot) => {
      const documents = mergeDocuments(snapshot.documents, [document]);
      return documents.includes(document)
        ? applyKnownWrite(snapshot, documents, document.revision)
        : snapshot;
    });
  }

  /** Changes to one parent's snapshot run one at a time, in order. */
  update(parentId: string, change: SnapshotChange<Document>): Promise<void> {
    const scope = getSessionScope();
    const applyChange = async (): Promise<void> => {
      if (!scope.isActive) return;
      const snapshot = (await this.snapshots.load(parentId)) ?? EMPTY_SNAPSHOT;
      const nextSnapshot = await change(snapshot);
      if (scope.isActive && nextSnapshot !== snapshot) this.store(parentId, nextSnapshot);
    };
    const result = (this.queues.get(parentId) ?? Promise.resolve()).then(applyChange, applyChange);
    this.queues.set(parentId, result);
    return result;
  }

  private store(parentId: string, snapshot: CollectionSnapshot<Document>): void {
    const { getBudgetBytes, isPinned } = this.options;
    const pinnedDocument = isPinned && snapshot.documents.find(isPinned);
    this.snapshots.set(
      parentId,
      snapshot,
      trimSnapshot(snapshot, getBudgetBytes(), pinnedDocument),
    );
  }
}
