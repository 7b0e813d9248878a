import { z } from 'zod/v3';

export const TOPICS = ['money', 'housework', 'future', 'divorce'] as const;
export const topicSchema = z.enum(TOPICS);
export type Topic = z.infer<typeof topicSchema>;
