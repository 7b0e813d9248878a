import { z } from 'zod/v3';

/** A schema that accepts unchecked input and yields `Output`. */
export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** Excludes `/`, which would change a document path, and `_`, which separates a couple id. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

/** Milliseconds since the Unix epoch: the same value in Firestore, replies and device storage. */
export const timestampSchema = z.number().int().nonnegative();

export const countSchema = z.number().int().nonnegative();
