import { z } from 'zod/v3';

import { SITUATIONS, type SituationKind } from './definitions';
import type { Suggestion } from './request';

export type ModelReply = Suggestion | 'safetyConcern';

/** Models add emphasis, headings and tags despite the instructions; the app shows plain text. */
function stripMarkup(text: string): string {
  return text.replace(/\*\*|__|`|^#+\s|<\/?[a-z][^>]*>/gim, '').trim();
}

function createPlainTextSchema(min: number, max: number): z.ZodType<string> {
  return z.string().max(max).transform(stripMarkup).pipe(z.string().min(min));
}

/** Throws if `content` is not the JSON that the prompt for `kind` asks for. */
export function parseModelReply(content: string, kind: SituationKind): ModelReply {
  const { min, max } = SITUATIONS[kind].entryCount;
  const entrySchema = z.object({
    label: createPlainTextSchema(0, 80).default(''),
    heading: createPlainTextSchema(0, 200).default(''),
    body: createPlainTextSchema(1, 2000),
  });
  const replySchema = z.union([
    z.object({ safetyConcern: z.literal(true) }).transform(() => 'safetyConcern' as const),
    z.object({
      title: createPlainTextSchema(1, 200),
      summary: createPlainTextSchema(0, 2000),
      entries: z.array(entrySchema).min(min).max(max),
    }),
  ]);
  return replySchema.parse(JSON.parse(content));
}
