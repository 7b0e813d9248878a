import type { Trait } from './traits';
import type { LocalizedText } from '../shared/language';

export interface Statement {
  trait: Trait;
  /** Agreeing lowers the trait. */
  isReversed: boolean;
  text: LocalizedText;
}

/** Stored answers are matched by index, so this order never changes. */
export const STATEMENTS: readonly Statement[] = [
  {
    trait: 'extraversion',
    isReversed: false,
    text: { en: 'I bring energy to a group.', ja: '人が集まる場では、盛り上げ役になるほうだ。' },
  },
  {
    trait: 'agreeableness',
    isReversed: true,
    text: {
      en: "Other people's troubles don't hold my attention for long.",
      ja: '人の悩みごとには、あまり関心が向かない。',
    },
  },
  {
    trait: 'conscientiousness',
    isReversed: false,
    text: {
      en: 'When something needs doing, I do it without delay.',
      ja: 'やるべきことは、後回しにせず片づける。',
    },
  },
  {
    trait: 'stability',
    isReversed: true,
    text: {
      en: 'Small things can leave me tense.',
      ja: 'ちょっとしたことで、ストレスを感じやすい。',
    },
  },
  {
    trait: 'openness',
    isReversed: false,
    text: {
      en: 'I often find myself imagining new things.',
      ja: 'あれこれ想像をふくらませるのが好きだ。',
    },
  },
  {
    trait: 'extraversion',
    isReversed: true,
    text: {
      en: 'I would rather let others take the spotlight.',
      ja: '目立つよりも、一歩引いているほうが落ち着く。',
    },
  },
  {
    trait: 'agreeableness',
    isReversed: false,
    text: {
      en: 'When someone is hurting, I feel it with them.',
      ja: 'つらそうな人を見ると、自分のことのように感じる。',
    },
  },
  {
    trait: 'conscientiousness',
    isReversed: true,
    text: {
      en: 'I tend to leave things wherever I last used them.',
      ja: '使った物を、出しっぱなしにしがちだ。',
    },
  },
  {
    trait: 'stability',
    isReversed: false,
    text: {
      en: 'On most days I feel calm and at ease.',
      ja: 'ふだんは、ゆったりした気持ちで過ごしている。',
    },
  },
  {
    trait: 'openness',
    isReversed: true,
    text: {
      en: 'Talk of theories and abstract ideas bores me.',
      ja: '抽象的な話や理論には、興味がわかない。',
    },
  },
];
