import type { QuizPrompt } from '../prompt';

export const VALUES_PROMPTS: readonly QuizPrompt[] = [
  {
    id: 'feeling-loved',
    writerText: {
      en: 'What makes you feel most loved?',
      ja: 'いちばん愛情を感じるのは、どんなとき？',
    },
    guesserText: {
      en: 'What makes {name} feel most loved?',
      ja: '{name}さんがいちばん愛情を感じるのは、どんなとき？',
    },
  },
  {
    id: 'showing-love',
    writerText: {
      en: 'How do you most naturally show love?',
      ja: 'いちばん自分らしいと思う愛情の伝え方は？',
    },
    guesserText: {
      en: 'How does {name} feel they most naturally show love?',
      ja: '{name}さんがいちばん自分らしいと思う愛情の伝え方は？',
    },
  },
  {
    id: 'lasting-couple',
    writerText: {
      en: 'What matters most for staying together?',
      ja: '長く一緒にいるために、いちばん大切だと思うことは？',
    },
    guesserText: {
      en: 'What does {name} think matters most for staying together?',
      ja: '{name}さんが、長く一緒にいるために、いちばん大切だと思うことは？',
    },
  },
  {
    id: 'admired-quality',
    writerText: {
      en: 'What do you respect most in your partner?',
      ja: 'パートナーのいちばん尊敬するところは？',
    },
    guesserText: {
      en: 'What does {name} respect most in you?',
      ja: '{name}さんがいちばん尊敬している、あなたの長所は？',
    },
  },
  {
    id: 'after-argument',
    writerText: {
      en: 'What do you need right after an argument?',
      ja: 'けんかの直後にしてほしいことは？',
    },
    guesserText: {
      en: 'What does {name} need right after an argument?',
      ja: '{name}さんがけんかの直後にしてほしいことは？',
    },
  },
  {
    id: 'sincere-apology',
    writerText: { en: 'What makes an apology feel sincere to you?', ja: '誠意を感じる謝り方は？' },
    guesserText: {
      en: 'What makes an apology feel sincere to {name}?',
      ja: '{name}さんが誠意を感じる謝り方は？',
    },
  },
  {
    id: 'comfort-when-low',
    writerText: {
      en: 'How do you want to be treated when you feel low?',
      ja: '落ち込んだときにしてほしいことは？',
    },
    guesserText: {
      en: 'How does {name} want to be treated when feeling low?',
      ja: '{name}さんが落ち込んだときにしてほしいことは？',
    },
  },
  {
    id: 'worth-spending',
    writerText: {
      en: 'What is always worth the money to you?',
      ja: 'お金を惜しみたくないものは？',
    },
    guesserText: {
      en: 'What is always worth the money to {name}?',
      ja: '{name}さんがお金を惜しみたくないものは？',
    },
  },
  {
    id: 'waste-of-money',
    writerText: {
      en: 'What feels like a waste of money to you?',
      ja: 'もったいないと感じる出費は？',
    },
    guesserText: {
      en: 'What feels like a waste of money to {name}?',
      ja: '{name}さんがもったいないと感じる出費は？',
    },
  },
  {
    id: 'work-priority',
    writerText: {
      en: 'What matters most to you in a job?',
      ja: '仕事でいちばん大切にしていることは？',
    },
    guesserText: {
      en: 'What matters most to {name} in a job?',
      ja: '{name}さんが仕事でいちばん大切にしていることは？',
    },
  },
  {
    id: 'meaning-of-success',
    writerText: {
      en: 'What does a successful life mean to you?',
      ja: 'あなたにとって「いい人生」とは？',
    },
    guesserText: {
      en: 'What does a successful life mean to {name}?',
      ja: '{name}さんにとって「いい人生」とは？',
    },
  },
  {
    id: 'meaning-of-home',
    writerText: { en: 'What should home be, above all?', ja: '家は、どんな場所であってほしい？' },
    guesserText: {
      en: 'What does {name} think home should be, above all?',
      ja: '{name}さんは、家がどんな場所であってほしい？',
    },
  },
  {
    id: 'friendship',
    writerText: { en: 'What do you value most in a friend?', ja: '友人にいちばん求めるものは？' },
    guesserText: {
      en: 'What does {name} value most in a friend?',
      ja: '{name}さんが友人にいちばん求めるものは？',
    },
  },
  {
    id: 'hard-to-forgive',
    writerText: { en: 'What do you find hardest to forgive?', ja: 'どうしても許せないことは？' },
    guesserText: {
      en: 'What does {name} find hardest to forgive?',
      ja: '{name}さんがどうしても許せないことは？',
    },
  },
  {
    id: 'big-decisions',
    writerText: {
      en: 'What do you rely on for a big decision?',
      ja: '大きな決断で頼りにするものは？',
    },
    guesserText: {
      en: 'What does {name} rely on for a big decision?',
      ja: '{name}さんが大きな決断で頼りにするものは？',
    },
  },
  {
    id: 'family-custom',
    writerText: {
      en: 'Which family custom do you want to keep?',
      ja: '受け継ぎたい実家の習慣は？',
    },
    guesserText: {
      en: 'Which family custom does {name} want to keep?',
      ja: '{name}さんが受け継ぎたい実家の習慣は？',
    },
  },
  {
    id: 'new-tradition',
    writerText: {
      en: 'Which tradition would you like you two to start?',
      ja: 'ふたりの恒例にしたいことは？',
    },
    guesserText: {
      en: 'Which tradition would {name} like you two to start?',
      ja: '{name}さんがふたりの恒例にしたいことは？',
    },
  },
  {
    id: 'old-age',
    writerText: {
      en: 'How do you want to live when you are old?',
      ja: '思い描いている老後の暮らしは？',
    },
    guesserText: {
      en: 'How does {name} want to live in old age?',
      ja: '{name}さんが思い描いている老後の暮らしは？',
    },
  },
  {
    id: 'ten-years',
    writerText: {
      en: 'What do you most hope to have in ten years?',
      ja: '10年後にかなえていたいことは？',
    },
    guesserText: {
      en: 'What does {name} most hope to have in ten years?',
      ja: '{name}さんが10年後にかなえていたいことは？',
    },
  },
  {
    id: 'time-alone',
    writerText: { en: 'How much time alone do you need?', ja: 'ひとりの時間は、どのくらい必要？' },
    guesserText: {
      en: 'How much time alone does {name} need?',
      ja: '{name}さんには、ひとりの時間がどのくらい必要？',
    },
  },
  {
    id: 'role-model',
    writerText: {
      en: 'Who has shaped your values most?',
      ja: '考え方にいちばん影響を受けた人は？',
    },
    guesserText: {
      en: "Who has shaped {name}'s values most?",
      ja: '{name}さんが考え方にいちばん影響を受けた人は？',
    },
  },
  {
    id: 'motto',
    writerText: { en: 'Which words do you try to live by?', ja: '大切にしている言葉は？' },
    guesserText: {
      en: 'Which words does {name} try to live by?',
      ja: '{name}さんが大切にしている言葉は？',
    },
  },
  {
    id: 'essential-habit',
    writerText: {
      en: 'Which habit do you keep however busy you are?',
      ja: 'どんなに忙しくても続けたい習慣は？',
    },
    guesserText: {
      en: 'Which habit does {name} keep however busy life gets?',
      ja: '{name}さんがどんなに忙しくても続けたい習慣は？',
    },
  },
  {
    id: 'feeling-secure',
    writerText: { en: 'What makes you feel secure?', ja: '安心して暮らすために欠かせないものは？' },
    guesserText: {
      en: 'What makes {name} feel secure?',
      ja: '{name}さんが安心して暮らすために欠かせないものは？',
    },
  },
  {
    id: 'remembered-as',
    writerText: {
      en: 'How would you like people to describe you?',
      ja: 'まわりから、どんな人だと思われたい？',
    },
    guesserText: {
      en: 'How would {name} like to be described?',
      ja: '{name}さんは、まわりから、どんな人だと思われたい？',
    },
  },
  {
    id: 'lesson-to-pass-on',
    writerText: {
      en: 'What one lesson would you pass on to a child?',
      ja: '次の世代にひとつだけ伝えたいことは？',
    },
    guesserText: {
      en: 'What one lesson would {name} pass on to a child?',
      ja: '{name}さんが次の世代にひとつだけ伝えたいことは？',
    },
  },
  {
    id: 'good-cause',
    writerText: {
      en: 'Which cause would you give your time to?',
      ja: '社会のために力になりたい分野は？',
    },
    guesserText: {
      en: 'Which cause would {name} give time to?',
      ja: '{name}さんが社会のために力になりたい分野は？',
    },
  },
  {
    id: 'travel-priority',
    writerText: { en: 'What matters most to you on a trip?', ja: '旅行でいちばん重視することは？' },
    guesserText: {
      en: 'What matters most to {name} on a trip?',
      ja: '{name}さんが旅行でいちばん重視することは？',
    },
  },
  {
    id: 'anniversary',
    writerText: {
      en: 'What makes an anniversary special for you?',
      ja: '記念日にいちばん大切にしたいことは？',
    },
    guesserText: {
      en: 'What makes an anniversary special for {name}?',
      ja: '{name}さんが記念日にいちばん大切にしたいことは？',
    },
  },
  {
    id: 'white-lie',
    writerText: {
      en: 'When do you think a small lie is all right?',
      ja: 'ついてもいいと思う小さなうそは？',
    },
    guesserText: {
      en: 'When does {name} think a small lie is all right?',
      ja: '{name}さんがついてもいいと思う小さなうそは？',
    },
  },
  {
    id: 'manners',
    writerText: { en: 'Which good manners matter most to you?', ja: 'いちばん気にするマナーは？' },
    guesserText: {
      en: 'Which good manners matter most to {name}?',
      ja: '{name}さんがいちばん気にするマナーは？',
    },
  },
  {
    id: 'health-priority',
    writerText: {
      en: 'What do you most want to do for your health?',
      ja: '健康のためにいちばん心がけたいことは？',
    },
    guesserText: {
      en: 'What does {name} most want to do for their health?',
      ja: '{name}さんが健康のためにいちばん心がけたいことは？',
    },
  },
  {
    id: 'self-improvement',
    writerText: {
      en: 'What would you most like to change about yourself?',
      ja: '自分の中で、いちばん変えたいところは？',
    },
    guesserText: {
      en: 'What would {name} most like to change about themselves?',
      ja: '{name}さんが自分の中で、いちばん変えたいところは？',
    },
  },
  {
    id: 'unspoken-thanks',
    writerText: {
      en: 'What do you want to thank your partner for?',
      ja: 'パートナーにいちばん感謝していることは？',
    },
    guesserText: {
      en: 'What does {name} want to thank you for?',
      ja: '{name}さんがあなたにいちばん感謝していることは？',
    },
  },
  {
    id: 'never-change',
    writerText: {
      en: 'What do you hope never changes between you?',
      ja: 'ふたりの間で、ずっと変わらないでほしいことは？',
    },
    guesserText: {
      en: 'What does {name} hope never changes between you?',
      ja: '{name}さんが、ふたりの間でずっと変わらないでほしいことは？',
    },
  },
];
