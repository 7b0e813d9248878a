import type { QuizPrompt } from '../prompt';

export const MEMORIES_PROMPTS: readonly QuizPrompt[] = [
  {
    id: 'first-impression',
    writerText: {
      en: 'What was your first impression of your partner?',
      ja: 'パートナーの第一印象は？',
    },
    guesserText: {
      en: "What was {name}'s first impression of you?",
      ja: '{name}さんから見た、あなたの第一印象は？',
    },
  },
  {
    id: 'first-date-moment',
    writerText: {
      en: 'What do you remember best from your first date?',
      ja: '初デートでいちばん覚えていることは？',
    },
    guesserText: {
      en: 'What does {name} remember best from your first date?',
      ja: '{name}さんが初デートでいちばん覚えていることは？',
    },
  },
  {
    id: 'falling-in-love',
    writerText: {
      en: 'When did you realize you were in love?',
      ja: 'パートナーを好きだと気づいたのはいつ？',
    },
    guesserText: {
      en: 'When did {name} realize they were in love with you?',
      ja: '{name}さんがあなたを好きだと気づいたのはいつ？',
    },
  },
  {
    id: 'best-trip',
    writerText: {
      en: 'Which outing together did you enjoy most?',
      ja: 'ふたりのお出かけで、いちばん楽しかったのは？',
    },
    guesserText: {
      en: 'Which outing with you did {name} enjoy most?',
      ja: 'ふたりのお出かけで、{name}さんがいちばん楽しかったのは？',
    },
  },
  {
    id: 'best-meal',
    writerText: {
      en: 'What is the best meal you two have shared?',
      ja: 'ふたりで食べた中で、最高の食事は？',
    },
    guesserText: {
      en: 'Which of your meals together does {name} think was the best?',
      ja: 'ふたりで食べた中で、{name}さんが最高だと思う食事は？',
    },
  },
  {
    id: 'treasured-gift',
    writerText: {
      en: 'Which gift has made you happiest?',
      ja: 'もらっていちばんうれしかった贈り物は？',
    },
    guesserText: {
      en: 'Which gift has made {name} happiest?',
      ja: '{name}さんがもらっていちばんうれしかった贈り物は？',
    },
  },
  {
    id: 'biggest-laugh',
    writerText: {
      en: 'When did you laugh hardest with your partner?',
      ja: 'パートナーといて、いちばん笑った出来事は？',
    },
    guesserText: {
      en: 'When did {name} laugh hardest with you?',
      ja: '{name}さんがあなたといて、いちばん笑った出来事は？',
    },
  },
  {
    id: 'remembered-words',
    writerText: {
      en: 'Which words from your partner have stayed with you?',
      ja: '心に残っているパートナーの言葉は？',
    },
    guesserText: {
      en: 'Which of your words have stayed with {name}?',
      ja: '{name}さんの心に残っている、あなたの言葉は？',
    },
  },
  {
    id: 'most-nervous',
    writerText: {
      en: 'When were you most nervous around your partner?',
      ja: 'パートナーの前でいちばん緊張したのはいつ？',
    },
    guesserText: {
      en: 'When was {name} most nervous around you?',
      ja: '{name}さんがあなたの前でいちばん緊張したのはいつ？',
    },
  },
  {
    id: 'first-confidant',
    writerText: {
      en: 'Who did you first tell about your relationship?',
      ja: 'ふたりのことを最初に話した相手は？',
    },
    guesserText: {
      en: 'Who did {name} first tell about your relationship?',
      ja: '{name}さんがふたりのことを最初に話した相手は？',
    },
  },
  {
    id: 'surprising-discovery',
    writerText: {
      en: 'What surprised you as you got to know your partner?',
      ja: 'つきあってから知った、パートナーの意外な一面は？',
    },
    guesserText: {
      en: 'What surprised {name} while getting to know you?',
      ja: '{name}さんが意外に思った、あなたの一面は？',
    },
  },
  {
    id: 'favorite-photo',
    writerText: {
      en: 'Which photo of you two is your favorite?',
      ja: 'いちばん気に入っているふたりの写真は？',
    },
    guesserText: {
      en: "Which photo of you two is {name}'s favorite?",
      ja: '{name}さんがいちばん気に入っているふたりの写真は？',
    },
  },
  {
    id: 'our-song',
    writerText: {
      en: 'Which song reminds you of your partner?',
      ja: '聴くとパートナーを思い出す曲は？',
    },
    guesserText: {
      en: 'Which song reminds {name} of you?',
      ja: '{name}さんが、聴くとあなたを思い出す曲は？',
    },
  },
  {
    id: 'felt-supported',
    writerText: {
      en: 'When were you most glad to have your partner there?',
      ja: 'パートナーがいてよかったと心から思ったのはいつ？',
    },
    guesserText: {
      en: 'When was {name} most glad to have you there?',
      ja: '{name}さんが、あなたがいてよかったと心から思ったのはいつ？',
    },
  },
  {
    id: 'childhood-dream',
    writerText: {
      en: 'What did you want to be when you grew up?',
      ja: '子どものころになりたかったものは？',
    },
    guesserText: {
      en: 'What did {name} want to be as a child?',
      ja: '{name}さんが子どものころになりたかったものは？',
    },
  },
  {
    id: 'childhood-dish',
    writerText: {
      en: 'What was your favorite dish as a child?',
      ja: '子どものころに大好きだった料理は？',
    },
    guesserText: {
      en: "What was {name}'s favorite dish as a child?",
      ja: '{name}さんが子どものころに大好きだった料理は？',
    },
  },
  {
    id: 'childhood-fear',
    writerText: { en: 'What scared you as a child?', ja: '子どものころに怖かったものは？' },
    guesserText: {
      en: 'What scared {name} as a child?',
      ja: '{name}さんが子どものころに怖かったものは？',
    },
  },
  {
    id: 'childhood-game',
    writerText: {
      en: 'What did you love to play as a child?',
      ja: '子どものころに夢中だった遊びは？',
    },
    guesserText: {
      en: 'What did {name} love to play as a child?',
      ja: '{name}さんが子どものころに夢中だった遊びは？',
    },
  },
  {
    id: 'childhood-nickname',
    writerText: { en: 'What was your childhood nickname?', ja: '子どものころのあだ名は？' },
    guesserText: {
      en: "What was {name}'s childhood nickname?",
      ja: '{name}さんの子どものころのあだ名は？',
    },
  },
  {
    id: 'childhood-trouble',
    writerText: {
      en: 'What got you into the most trouble as a child?',
      ja: '子どものころ、いちばん叱られたことは？',
    },
    guesserText: {
      en: 'What got {name} into the most trouble as a child?',
      ja: '{name}さんが子どものころ、いちばん叱られたことは？',
    },
  },
  {
    id: 'childhood-treasure',
    writerText: { en: 'What was your childhood treasure?', ja: '子どものころの宝物は？' },
    guesserText: {
      en: "What was {name}'s childhood treasure?",
      ja: '{name}さんの子どものころの宝物は？',
    },
  },
  {
    id: 'school-subject',
    writerText: { en: 'Which school subject did you like best?', ja: 'いちばん好きだった教科は？' },
    guesserText: {
      en: 'Which school subject did {name} like best?',
      ja: '{name}さんがいちばん好きだった教科は？',
    },
  },
  {
    id: 'school-event',
    writerText: {
      en: 'Which school event do you remember best?',
      ja: 'いちばんよく覚えている学校行事は？',
    },
    guesserText: {
      en: 'Which school event does {name} remember best?',
      ja: '{name}さんがいちばんよく覚えている学校行事は？',
    },
  },
  {
    id: 'first-pay',
    writerText: {
      en: 'What did you spend your first pay on?',
      ja: '初めてのお給料で買ったものは？',
    },
    guesserText: {
      en: 'What did {name} spend their first pay on?',
      ja: '{name}さんが初めてのお給料で買ったものは？',
    },
  },
  {
    id: 'first-idol',
    writerText: {
      en: 'Who was the first star you were a fan of?',
      ja: '初めてファンになった有名人は？',
    },
    guesserText: {
      en: 'Who was the first star {name} was a fan of?',
      ja: '{name}さんが初めてファンになった有名人は？',
    },
  },
  {
    id: 'summer-memory',
    writerText: {
      en: 'What is your strongest memory of summer vacation?',
      ja: '夏休みのいちばんの思い出は？',
    },
    guesserText: {
      en: "What is {name}'s strongest memory of summer vacation?",
      ja: '{name}さんの、夏休みのいちばんの思い出は？',
    },
  },
  {
    id: 'first-solo-trip',
    writerText: {
      en: 'Where did you first travel on your own?',
      ja: '初めてひとりで遠出した場所は？',
    },
    guesserText: {
      en: 'Where did {name} first travel alone?',
      ja: '{name}さんが初めてひとりで遠出した場所は？',
    },
  },
  {
    id: 'tearful-story',
    writerText: {
      en: 'Which film or book made you cry the most?',
      ja: 'いちばん泣いた映画や本は？',
    },
    guesserText: {
      en: 'Which film or book made {name} cry the most?',
      ja: '{name}さんがいちばん泣いた映画や本は？',
    },
  },
  {
    id: 'proudest-moment',
    writerText: {
      en: 'What has been your proudest moment?',
      ja: 'これまででいちばん誇らしかった瞬間は？',
    },
    guesserText: {
      en: "What has been {name}'s proudest moment?",
      ja: '{name}さんがこれまででいちばん誇らしかった瞬間は？',
    },
  },
  {
    id: 'funny-mistake',
    writerText: {
      en: 'Which of your blunders can you laugh about now?',
      ja: '今だから笑える失敗は？',
    },
    guesserText: {
      en: 'Which blunder can {name} laugh about now?',
      ja: '{name}さんの、今だから笑える失敗は？',
    },
  },
  {
    id: 'regretted-purchase',
    writerText: { en: 'Which purchase do you regret most?', ja: 'いちばん後悔している買い物は？' },
    guesserText: {
      en: 'Which purchase does {name} regret most?',
      ja: '{name}さんがいちばん後悔している買い物は？',
    },
  },
  {
    id: 'unforgettable-view',
    writerText: { en: 'Which view will you never forget?', ja: '忘れられない景色は？' },
    guesserText: {
      en: 'Which view will {name} never forget?',
      ja: '{name}さんの忘れられない景色は？',
    },
  },
  {
    id: 'bravest-act',
    writerText: {
      en: 'What is the bravest thing you have done?',
      ja: 'これまででいちばん勇気を出したことは？',
    },
    guesserText: {
      en: 'What does {name} think is the bravest thing they have done?',
      ja: '{name}さんがこれまででいちばん勇気を出したことは？',
    },
  },
  {
    id: 'abandoned-hobby',
    writerText: { en: 'Which hobby did you give up fastest?', ja: '三日坊主で終わったことは？' },
    guesserText: {
      en: 'Which hobby did {name} give up fastest?',
      ja: '{name}さんが三日坊主で終わったことは？',
    },
  },
  {
    id: 'day-to-relive',
    writerText: {
      en: 'Which day together would you live again?',
      ja: 'もう一度過ごしたい、ふたりの一日は？',
    },
    guesserText: {
      en: 'Which day with you would {name} live again?',
      ja: '{name}さんがもう一度過ごしたい、ふたりの一日は？',
    },
  },
];
