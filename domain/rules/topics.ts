import { z } from 'zod/v3';

import type { CoupleKind } from './household';
import type { LocalizedText } from '../shared/language';

export const TOPICS = ['money', 'housework', 'future', 'divorce'] as const;
export const topicSchema = z.enum(TOPICS);
export type Topic = z.infer<typeof topicSchema>;

const TOPIC_TITLES: Record<Topic, LocalizedText> = {
  money: { en: 'Money & property', ja: 'お金と財産' },
  housework: { en: 'Housework', ja: '家事' },
  future: { en: 'Future', ja: '将来' },
  divorce: { en: 'Divorce', ja: '離婚' },
};
const SEPARATION_TITLE: LocalizedText = { en: 'If we separate', ja: '別れるとき' };

export function getTopicTitle(topic: Topic, coupleKind?: CoupleKind): LocalizedText {
  const canDivorce = coupleKind === 'married' || coupleKind === 'engaged';
  return topic === 'divorce' && !canDivorce ? SEPARATION_TITLE : TOPIC_TITLES[topic];
}
