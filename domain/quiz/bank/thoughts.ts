import type { QuizPrompt } from '../prompt';

export const THOUGHTS_PROMPTS: readonly QuizPrompt[] = [
  {
    id: 'free-day',
    writerText: {
      en: 'How would you spend a day with no plans?',
      ja: '予定のない休日にしたいことは？',
    },
    guesserText: {
      en: 'How would {name} spend a day with no plans?',
      ja: '{name}さんが予定のない休日にしたいことは？',
    },
  },
  {
    id: 'last-meal',
    writerText: {
      en: 'What would you choose for your last meal?',
      ja: '人生最後の食事に選ぶものは？',
    },
    guesserText: {
      en: 'What would {name} choose for a last meal?',
      ja: '{name}さんが人生最後の食事に選ぶものは？',
    },
  },
  {
    id: 'lottery',
    writerText: {
      en: 'What would you do first if you won the lottery?',
      ja: '宝くじに当たったら、最初にすることは？',
    },
    guesserText: {
      en: 'What would {name} do first after winning the lottery?',
      ja: '{name}さんが宝くじに当たったら、最初にすることは？',
    },
  },
  {
    id: 'next-destination',
    writerText: { en: 'Where do you most want to travel now?', ja: '今いちばん旅行したい場所は？' },
    guesserText: {
      en: 'Where does {name} most want to travel now?',
      ja: '{name}さんが今いちばん旅行したい場所は？',
    },
  },
  {
    id: 'superpower',
    writerText: { en: 'Which superpower would you pick?', ja: 'ひとつだけ手に入れたい超能力は？' },
    guesserText: {
      en: 'Which superpower would {name} pick?',
      ja: '{name}さんがひとつだけ手に入れたい超能力は？',
    },
  },
  {
    id: 'current-wish',
    writerText: {
      en: 'What do you secretly want to buy?',
      ja: 'ひそかに欲しいと思っているものは？',
    },
    guesserText: {
      en: 'What does {name} secretly want to buy?',
      ja: '{name}さんがひそかに欲しいと思っているものは？',
    },
  },
  {
    id: 'endearing-habit',
    writerText: {
      en: "Which of your partner's habits do you find sweet?",
      ja: 'パートナーのくせで、愛おしいと思うものは？',
    },
    guesserText: {
      en: 'Which of your habits does {name} find sweet?',
      ja: 'あなたのくせで、{name}さんが愛おしいと思うものは？',
    },
  },
  {
    id: 'partner-animal',
    writerText: {
      en: 'Which animal is your partner most like?',
      ja: 'パートナーを動物にたとえると？',
    },
    guesserText: {
      en: 'Which animal does {name} think you are most like?',
      ja: '{name}さんがあなたを動物にたとえると？',
    },
  },
  {
    id: 'partner-outfit',
    writerText: {
      en: 'What do you like to see your partner wear?',
      ja: 'パートナーにいちばん似合うと思う服装は？',
    },
    guesserText: {
      en: 'What does {name} like to see you wear?',
      ja: '{name}さんが、あなたにいちばん似合うと思う服装は？',
    },
  },
  {
    id: 'stress-relief',
    writerText: {
      en: 'What helps most after a hard day?',
      ja: '疲れた日に、いちばん癒やされるものは？',
    },
    guesserText: {
      en: 'What helps {name} most after a hard day?',
      ja: '{name}さんが疲れた日に、いちばん癒やされるものは？',
    },
  },
  {
    id: 'disliked-chore',
    writerText: {
      en: 'Which chore would you gladly never do again?',
      ja: 'できれば二度としたくない家事は？',
    },
    guesserText: {
      en: 'Which chore would {name} gladly never do again?',
      ja: '{name}さんができれば二度としたくない家事は？',
    },
  },
  {
    id: 'enjoyed-chore',
    writerText: { en: 'Which chore do you actually enjoy?', ja: 'じつは好きな家事は？' },
    guesserText: {
      en: 'Which chore does {name} actually enjoy?',
      ja: '{name}さんがじつは好きな家事は？',
    },
  },
  {
    id: 'favorite-hour',
    writerText: {
      en: 'What is your favorite moment of the day?',
      ja: '一日の中でいちばん好きな時間は？',
    },
    guesserText: {
      en: "What is {name}'s favorite moment of the day?",
      ja: '{name}さんが一日の中でいちばん好きな時間は？',
    },
  },
  {
    id: 'other-career',
    writerText: {
      en: 'Which job would you try for one week?',
      ja: '1週間だけ体験してみたい仕事は？',
    },
    guesserText: {
      en: 'Which job would {name} try for one week?',
      ja: '{name}さんが1週間だけ体験してみたい仕事は？',
    },
  },
  {
    id: 'new-skill',
    writerText: {
      en: 'Which skill would you like to master overnight?',
      ja: 'ひと晩で身につくなら、欲しい特技は？',
    },
    guesserText: {
      en: 'Which skill would {name} like to master overnight?',
      ja: 'ひと晩で身につくなら、{name}さんが欲しい特技は？',
    },
  },
  {
    id: 'desert-island',
    writerText: {
      en: 'What one thing would you take to a desert island?',
      ja: '無人島にひとつだけ持っていくものは？',
    },
    guesserText: {
      en: 'What one thing would {name} take to a desert island?',
      ja: '{name}さんが無人島にひとつだけ持っていくものは？',
    },
  },
  {
    id: 'time-travel',
    writerText: {
      en: 'Which era would you visit in a time machine?',
      ja: 'タイムマシンで行ってみたい時代は？',
    },
    guesserText: {
      en: 'Which era would {name} visit in a time machine?',
      ja: '{name}さんがタイムマシンで行ってみたい時代は？',
    },
  },
  {
    id: 'dinner-guest',
    writerText: {
      en: 'Who would you most like to have dinner with, from any era?',
      ja: '時代を問わず、一緒に食事をしてみたい人は？',
    },
    guesserText: {
      en: 'Who would {name} most like to have dinner with, from any era?',
      ja: '時代を問わず、{name}さんが一緒に食事をしてみたい人は？',
    },
  },
  {
    id: 'small-annoyance',
    writerText: {
      en: 'Which small thing annoys you more than it should?',
      ja: 'ついイラッとしてしまう小さなことは？',
    },
    guesserText: {
      en: 'Which small thing annoys {name} more than it should?',
      ja: '{name}さんがついイラッとしてしまう小さなことは？',
    },
  },
  {
    id: 'small-luxury',
    writerText: { en: 'What is your favorite small luxury?', ja: 'お気に入りの小さなぜいたくは？' },
    guesserText: {
      en: "What is {name}'s favorite small luxury?",
      ja: '{name}さんのお気に入りの小さなぜいたくは？',
    },
  },
  {
    id: 'favorite-smell',
    writerText: { en: 'Which smell do you love?', ja: '好きなにおいは？' },
    guesserText: { en: 'Which smell does {name} love?', ja: '{name}さんの好きなにおいは？' },
  },
  {
    id: 'sick-day-food',
    writerText: {
      en: 'What do you want to eat when you have a cold?',
      ja: 'かぜをひいたときに食べたいものは？',
    },
    guesserText: {
      en: 'What does {name} want to eat when down with a cold?',
      ja: '{name}さんがかぜをひいたときに食べたいものは？',
    },
  },
  {
    id: 'dream-home-feature',
    writerText: { en: 'What must your dream home have?', ja: '理想の家に欠かせないものは？' },
    guesserText: {
      en: "What must {name}'s dream home have?",
      ja: '{name}さんの理想の家に欠かせないものは？',
    },
  },
  {
    id: 'try-together',
    writerText: {
      en: 'What would you like to try with your partner?',
      ja: 'パートナーと一緒に挑戦したいことは？',
    },
    guesserText: {
      en: 'What would {name} like to try with you?',
      ja: '{name}さんがあなたと一緒に挑戦したいことは？',
    },
  },
  {
    id: 'best-compliment',
    writerText: {
      en: 'Which compliment pleases you most?',
      ja: '言われていちばんうれしいほめ言葉は？',
    },
    guesserText: {
      en: 'Which compliment pleases {name} most?',
      ja: '{name}さんが言われていちばんうれしいほめ言葉は？',
    },
  },
  {
    id: 'bedtime-thought',
    writerText: {
      en: 'What do you think about before falling asleep?',
      ja: '眠る前によく考えることは？',
    },
    guesserText: {
      en: 'What does {name} think about before falling asleep?',
      ja: '{name}さんが眠る前によく考えることは？',
    },
  },
  {
    id: 'rainy-day',
    writerText: { en: 'What do you like to do on a rainy day?', ja: '雨の日にしたくなることは？' },
    guesserText: {
      en: 'What does {name} like to do on a rainy day?',
      ja: '{name}さんが雨の日にしたくなることは？',
    },
  },
  {
    id: 'karaoke-song',
    writerText: {
      en: 'Which song do you most enjoy singing?',
      ja: '歌っていていちばん気持ちいい曲は？',
    },
    guesserText: {
      en: 'Which song does {name} most enjoy singing?',
      ja: '{name}さんが歌っていていちばん気持ちいい曲は？',
    },
  },
  {
    id: 'endless-topic',
    writerText: { en: 'What could you talk about for hours?', ja: '何時間でも語れる話題は？' },
    guesserText: {
      en: 'What could {name} talk about for hours?',
      ja: '{name}さんが何時間でも語れる話題は？',
    },
  },
  {
    id: 'year-elsewhere',
    writerText: {
      en: 'Where would you live for just one year?',
      ja: '1年だけ住んでみたい場所は？',
    },
    guesserText: {
      en: 'Where would {name} live for just one year?',
      ja: '{name}さんが1年だけ住んでみたい場所は？',
    },
  },
  {
    id: 'extra-hour',
    writerText: {
      en: 'What would you do with an extra hour every day?',
      ja: '一日が1時間増えたら、何に使う？',
    },
    guesserText: {
      en: 'What would {name} do with an extra hour every day?',
      ja: '一日が1時間増えたら、{name}さんは何に使う？',
    },
  },
  {
    id: 'hidden-talent',
    writerText: { en: 'What are you quietly good at?', ja: 'ひそかに自信を持っていることは？' },
    guesserText: {
      en: 'What does {name} feel quietly good at?',
      ja: '{name}さんがひそかに自信を持っていることは？',
    },
  },
  {
    id: 'ideal-birthday',
    writerText: {
      en: 'How would you like to spend your next birthday?',
      ja: '次の誕生日にしたいことは？',
    },
    guesserText: {
      en: 'How would {name} like to spend their next birthday?',
      ja: '{name}さんが次の誕生日にしたいことは？',
    },
  },
  {
    id: 'missing-partner',
    writerText: {
      en: 'When do you miss your partner most?',
      ja: 'パートナーに会いたくなるのは、どんなとき？',
    },
    guesserText: {
      en: 'When does {name} miss you most?',
      ja: '{name}さんがあなたに会いたくなるのは、どんなとき？',
    },
  },
  {
    id: 'looking-forward',
    writerText: {
      en: 'What are you most looking forward to?',
      ja: '今いちばん楽しみにしていることは？',
    },
    guesserText: {
      en: 'What is {name} most looking forward to?',
      ja: '{name}さんが今いちばん楽しみにしていることは？',
    },
  },
];
