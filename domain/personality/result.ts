import { z } from 'zod/v3';

import { STATEMENTS } from './statements';
import { traitsSchema, type Trait, type Traits } from './traits';
import { idSchema, timestampSchema } from '../shared/primitives';
import { createIssue } from '../shared/validation';

export const RATINGS = [1, 2, 3, 4, 5] as const;

const ratingSchema = z
  .number()
  .refine((value) => RATINGS.some((rating) => rating === value), createIssue('choiceRequired'));

export const personalityFormSchema = z.object({
  answers: z.array(ratingSchema).length(STATEMENTS.length),
});

export const personalityResultSchema = personalityFormSchema.extend({
  userId: idSchema,
  traits: traitsSchema,
  takenAt: timestampSchema,
});
export type PersonalityResult = z.infer<typeof personalityResultSchema>;

function scoreTrait(answers: readonly number[], trait: Trait): number {
  const scores = answers.flatMap((answer, index) => {
    const statement = STATEMENTS[index];
    if (statement?.trait !== trait) return [];
    return statement.isReversed ? 6 - answer : answer;
  });
  const average = scores.reduce((sum, score) => sum + score, 0) / scores.length;
  return (average - 1) * 25;
}

export function scoreTraits(answers: readonly number[]): Traits {
  return {
    openness: scoreTrait(answers, 'openness'),
    conscientiousness: scoreTrait(answers, 'conscientiousness'),
    extraversion: scoreTrait(answers, 'extraversion'),
    agreeableness: scoreTrait(answers, 'agreeableness'),
    stability: scoreTrait(answers, 'stability'),
  };
}
