import { z } from 'zod/v3';

import { countSchema } from './primitives';

/**
 * The change counter of a cached collection, kept on its parent document. Each written document
 * takes the next `revision`, so a device fetches only revisions above the last one that it has.
 */
export const collectionRevisionSchema = z
  .object({
    revision: countSchema,
    /** A cache older than this revision may hold removed content and is fetched again. */
    resetRevision: countSchema,
  })
  .default({ revision: 0, resetRevision: 0 });
export type CollectionRevision = z.infer<typeof collectionRevisionSchema>;

/** Call once per written document, and store the resulting `revision` on that document. */
export function incrementRevision(current: CollectionRevision): CollectionRevision {
  return { ...current, revision: current.revision + 1 };
}

/** Call after deleting documents, or after changing them without a new `revision`. */
export function invalidateRevision(current: CollectionRevision): CollectionRevision {
  const revision = current.revision + 1;
  return { revision, resetRevision: revision };
}
