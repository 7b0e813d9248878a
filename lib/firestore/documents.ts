import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  QueryConstraint,
  QuerySnapshot,
  Transaction,
} from 'firebase/firestore';

import type { Schema } from '@/domain/shared/primitives';

import {
  loadFirebase,
  subscribeWhenLoaded,
  type Observer,
  type Unsubscribe,
} from '../firebase/client';
import type { FirebaseClient } from '../firebase/createClient';

export interface DocumentSource<Document> {
  path: string;
  schema: Schema<Document>;
}

export interface QuerySource<Document> extends DocumentSource<Document> {
  getConstraints: (sdk: FirebaseClient['firestoreSdk']) => QueryConstraint[];
}

export interface SnapshotObserver<Value> extends Observer<Value> {
  /** Whether the latest snapshot came from the server. */
  onConnectionChange?: (isConnected: boolean) => void;
}

function getDocumentData(snapshot: DocumentSnapshot): unknown {
  return snapshot.data() ?? null;
}

function getQueryData(snapshot: QuerySnapshot): unknown {
  return snapshot.docs.map(getDocumentData);
}

function createQuery(
  { firestore, firestoreSdk }: FirebaseClient,
  source: QuerySource<unknown>,
): Query {
  const collection = firestoreSdk.collection(firestore, source.path);
  return firestoreSdk.query(collection, ...source.getConstraints(firestoreSdk));
}

/** Drops cached snapshots: offline, the SDK reports existing documents as missing. */
function createSnapshotHandler<Snapshot extends DocumentSnapshot | QuerySnapshot, Value>(
  getData: (snapshot: Snapshot) => unknown,
  schema: Schema<Value>,
  observer: SnapshotObserver<Value>,
): (snapshot: Snapshot) => void {
  return (snapshot) => {
    const { fromCache } = snapshot.metadata;
    if (!fromCache) {
      const result = schema.safeParse(getData(snapshot));
      if (result.success) observer.onValue(result.data);
      else observer.onError(result.error);
    }
    observer.onConnectionChange?.(!fromCache);
  };
}

export function watchDocument<Document>(
  { path, schema }: DocumentSource<Document>,
  observer: SnapshotObserver<Document | null>,
): Unsubscribe {
  return subscribeWhenLoaded(
    ({ firestore, firestoreSdk }) =>
      firestoreSdk.onSnapshot(
        firestoreSdk.doc(firestore, path),
        { includeMetadataChanges: true },
        createSnapshotHandler(getDocumentData, schema.nullable(), observer),
        observer.onError,
      ),
    observer.onError,
  );
}

export function watchQuery<Document>(
  source: QuerySource<Document>,
  observer: SnapshotObserver<Document[]>,
): Unsubscribe {
  return subscribeWhenLoaded(
    (client) =>
      client.firestoreSdk.onSnapshot(
        createQuery(client, source),
        { includeMetadataChanges: true },
        createSnapshotHandler(getQueryData, source.schema.array(), observer),
        observer.onError,
      ),
    observer.onError,
  );
}

export async function fetchDocument<Document>({
  path,
  schema,
}: DocumentSource<Document>): Promise<Document | null> {
  const { firestore, firestoreSdk } = await loadFirebase();
  const snapshot = await firestoreSdk.getDocFromServer(firestoreSdk.doc(firestore, path));
  return schema.nullable().parse(getDocumentData(snapshot));
}

export async function fetchQuery<Document>(source: QuerySource<Document>): Promise<Document[]> {
  const client = await loadFirebase();
  const snapshot = await client.firestoreSdk.getDocsFromServer(createQuery(client, source));
  return source.schema.array().parse(getQueryData(snapshot));
}

/** Owner writes are transactions, because offline a plain write never settles and applies later. */
export async function runOwnerWrite<Result>(
  write: (
    transaction: Transaction,
    getReference: (path: string) => DocumentReference,
  ) => Result | Promise<Result>,
): Promise<Result> {
  const { firestore, firestoreSdk } = await loadFirebase();
  return firestoreSdk.runTransaction(
    firestore,
    async (transaction) => write(transaction, (path) => firestoreSdk.doc(firestore, path)),
    { maxAttempts: 2 },
  );
}
