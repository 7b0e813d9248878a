import { z } from 'zod/v3';

import { topicSchema } from './topics';
import { languageSchema, localizedTextSchema } from '../shared/language';
import { countSchema, idSchema } from '../shared/primitives';

const translationSchema = z.object({
  language: languageSchema,
  title: z.string(),
  body: z.string(),
});
export type Translation = z.infer<typeof translationSchema>;

/** The part of a rule that the proposer supplies. */
export const ruleAnswerSchema = z.object({
  /** The template question's id, or a random id for a custom rule. Stable across versions. */
  key: idSchema,
  topic: topicSchema,
  source: z.enum(['template', 'custom']),
  /** Null for free text, "Something else" and custom rules. */
  optionId: idSchema.nullable(),
  /** The member whom the chosen option names. */
  memberId: idSchema.nullable(),
  /** Typed title of a custom rule; otherwise empty. */
  title: z.string(),
  /** Typed text: the note on a chosen option, or else the rule itself. */
  body: z.string(),
  /** The typed text in the other language. */
  translation: translationSchema.nullable(),
});
export type RuleAnswer = z.infer<typeof ruleAnswerSchema>;

const wordingSchema = z.object({
  title: localizedTextSchema,
  /** Null unless an option is chosen. May contain `{member}` and `{other}`. */
  clause: localizedTextSchema.nullable(),
});
export type Wording = z.infer<typeof wordingSchema>;

export const ruleItemSchema = ruleAnswerSchema.extend({
  templateQuestionId: idSchema.nullable(),
  /** A copy of the question bank's text, so that an edit to the bank changes no agreement. */
  wording: wordingSchema.nullable(),
  /** The version since which the rule has read as it does. Null until approval. */
  sinceVersionNo: countSchema.nullable(),
});
export type RuleItem = z.infer<typeof ruleItemSchema>;

/** Whether two answers say the same. An absent answer equals only another absent answer. */
export function isSameAnswer(first?: RuleAnswer, second?: RuleAnswer): boolean {
  if (!first || !second) return first === second;
  return (
    first.topic === second.topic &&
    first.optionId === second.optionId &&
    first.memberId === second.memberId &&
    first.title === second.title &&
    first.body === second.body &&
    first.translation?.language === second.translation?.language &&
    first.translation?.title === second.translation?.title &&
    first.translation?.body === second.translation?.body
  );
}

export function indexByKey<Item extends RuleAnswer>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.key, item]));
}

/** Whether two lists hold the same answers, in any order. */
export function areSameAnswers(
  first: readonly RuleAnswer[],
  second: readonly RuleAnswer[],
): boolean {
  const secondByKey = indexByKey(second);
  return (
    first.length === second.length &&
    first.every((answer) => isSameAnswer(answer, secondByKey.get(answer.key)))
  );
}
