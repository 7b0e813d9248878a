import { formatDate, formatYen } from '@/domain/shared/format';
import type { Language, LocalizedText } from '@/domain/shared/language';
import type { Prompt } from '@/domain/situations/prompt';
import type { Suggestion } from '@/domain/situations/request';
import { z } from 'zod/v3';

interface Sample {
  title: LocalizedText;
  entries: Record<Language, [label: string, heading: string, body: string][]>;
}

const SAMPLE_NOTICE: LocalizedText = {
  en: 'This is a sample from the local stand-in, not from a real model.',
  ja: 'これは開発用のサンプルで、実際のAIの回答ではありません。',
};

function createDateSample(day: string): Sample {
  return {
    title: {
      en: `Something new on ${formatDate(day, 'en')}`,
      ja: `${formatDate(day, 'ja')}、はじめてを楽しむ一日`,
    },
    entries: {
      en: [
        [
          'Late morning',
          'A pottery class',
          'Make a cup for each other. Being beginners together is half the fun.',
        ],
        [
          'Afternoon',
          'A street you have never walked',
          'Get off one stop early, and take turns choosing the next corner.',
        ],
        [
          'Evening',
          'Dinner at a counter',
          'Sit side by side, and each order one dish for the other.',
        ],
      ],
      ja: [
        [
          '午前',
          '陶芸体験',
          'お互いのためにカップを作ります。ふたりとも初心者なのが楽しいところです。',
        ],
        ['午後', '知らない街を散歩', 'ひと駅手前で降りて、曲がる角を交代で決めてみましょう。'],
        ['夜', 'カウンターで夕食', '並んで座り、相手のために一品ずつ選びます。'],
      ],
    },
  };
}

function createGiftSample(occasion: string, budget: number): Sample {
  return {
    title: { en: `Gift ideas: ${occasion}`, ja: `「${occasion}」の贈り物` },
    entries: {
      en: [
        [
          'Experience',
          'A workshop for two',
          `Choose one within ${formatYen(budget, 'en')}. The memory will outlast any object.`,
        ],
        [
          'Everyday',
          'A better version of a favorite thing',
          'Replace something they use daily, and they will think of you each time.',
        ],
        ['Handmade', 'A letter with five photos', 'Write one line about each photo.'],
      ],
      ja: [
        [
          '体験',
          'ふたりで行くワークショップ',
          `${formatYen(budget, 'ja')}以内で探してみましょう。思い出は物より長く残ります。`,
        ],
        ['日用品', 'お気に入りを少し上質に', '毎日使う物なら、使うたびに思い出してもらえます。'],
        ['手作り', '写真5枚と手紙', '一枚ごとに、ひとこと添えてみましょう。'],
      ],
    },
  };
}

function createReconcileSample(whatHappened: string): Sample {
  return {
    title: { en: 'A way back to each other', ja: '仲直りまでの道すじ' },
    entries: {
      en: [
        [
          '',
          '',
          'Take a short walk first. You could say, “I want to talk properly. Can I have twenty minutes?”',
        ],
        [
          '',
          '',
          `Picture a friend to you both hearing “${whatHappened}”. What would they say your partner felt?`,
        ],
        ['', '', 'Name your own part and stop there: “I am sorry I spoke without listening.”'],
        ['', '', 'Offer one small plan: “If this comes up again, I will ask before I assume.”'],
      ],
      ja: [
        [
          '',
          '',
          'まず少し歩きましょう。「ちゃんと話したいから、20分だけ時間をちょうだい」と伝えます。',
        ],
        [
          '',
          '',
          `「${whatHappened}」を共通の友人が聞いたら、相手の気持ちをどう説明するでしょうか。`,
        ],
        ['', '', '自分のしたことだけを言葉にします。「話を聞かずに言い返して、ごめんね」'],
        ['', '', '小さな約束をひとつ。「次に同じことがあったら、決めつける前に聞くね」'],
      ],
    },
  };
}

function createSample({
  day,
  occasion,
  budget,
  whatHappened = '',
}: Record<string, string>): Sample {
  if (day) return createDateSample(day);
  if (occasion) return createGiftSample(occasion.slice(0, 60), Number(budget));
  return createReconcileSample(whatHappened);
}

export function createSampleSuggestion({ instructions, data }: Prompt): Suggestion {
  const language = instructions.includes('natural Japanese') ? 'ja' : 'en';
  const sample = createSample(z.record(z.string()).parse(JSON.parse(data)));
  return {
    title: sample.title[language],
    summary: SAMPLE_NOTICE[language],
    entries: sample.entries[language].map(([label, heading, body]) => ({ label, heading, body })),
  };
}
