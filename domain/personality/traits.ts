import { z } from 'zod/v3';

const traitScoreSchema = z.number().min(0).max(100);

export const traitsSchema = z.object({
  openness: traitScoreSchema,
  conscientiousness: traitScoreSchema,
  extraversion: traitScoreSchema,
  agreeableness: traitScoreSchema,
  stability: traitScoreSchema,
});
export type Traits = z.infer<typeof traitsSchema>;

export const TRAITS = traitsSchema.keyof().options;
export type Trait = keyof Traits;
