import type { Messages } from '../en';

export const situations: Messages['situations'] = {
  title: '相談',
  help: 'あなただけの相談です。パートナーには見えません。',
  kinds: {
    date: {
      title: 'デートプラン',
      description: '新しい体験のある一日を。',
    },
    gift: {
      title: '贈り物のアイデア',
      description: '予算に合う候補を提案します。',
    },
    reconcile: {
      title: 'けんかのあとに',
      description: '研究を参考にした、仲直りの4ステップ。',
    },
  },
  fields: {
    partnerGender: 'パートナーの性別',
    partnerAge: 'パートナーの年齢',
    day: 'デートの日',
    recentPlaces: '最近行った場所（任意）',
    details: 'そのほかの希望（任意）',
    recipient: '贈る相手',
    occasion: '贈るきっかけ',
    budget: '予算（円）',
    interests: '相手の好きなこと（任意）',
    whatHappened: '何がありましたか？',
    timeSince: 'いつのことですか？',
    tone: 'どんなふうに伝えたいですか？',
  },
  hints: {
    recentPlaces: 'ここに書いた場所は、プランから外します。',
    details: '予算、エリア、記念日など。',
    occasion: '誕生日、記念日、お礼など。',
    interests: '趣味、好きなもの、すでに持っているものなど。',
    whatHappened: '2〜3文で大丈夫です。',
  },
  amountHint: '例：5,000',
  amountUnderstood: '{{amount}}まで',
  options: {
    female: '$t(account.genders.female)',
    male: '$t(account.genders.male)',
    other: '$t(account.genders.other)',
    undisclosed: '$t(account.genders.undisclosed)',
    partner: 'パートナー',
    parent: '自分の親',
    partnersParent: 'パートナーの親',
    child: '子ども',
    sibling: 'きょうだい',
    friend: '友人',
    colleague: '仕事仲間',
    justNow: 'ついさっき',
    hoursAgo: '数時間前',
    daysAgo: '数日前',
    weekOrMore: '1週間以上前',
    gentle: 'やさしく',
    sincere: 'まじめに',
    lighthearted: '明るく',
  },
  submit: 'アドバイスをもらう',
  consent: {
    title: 'AIに相談する前に',
    sent: {
      label: '送られるもの',
      text: 'このフォームの入力内容が、外部のAIサービスに送られます。プロフィールやルールは送られません。',
    },
    removed: {
      label: '取り除かれるもの',
      text: 'あなたとパートナーの表示名、メールアドレス。',
    },
    notRemoved: {
      label: '取り除けないもの',
      text: 'ほかの人の名前やあだ名などは、入力したまま送られます。',
    },
    kept: {
      label: '保存期間',
      text: '保存しなかった相談は、30日後にこゆびから削除されます。',
    },
    agree: '同意して送信する',
  },
  suggestion: 'アドバイス',
  thinking: '考えています…この画面を離れても、結果は「最新のアドバイス」から見られます。',
  failed: 'アドバイスを作成できませんでした。今日の利用回数には数えられません。',
  plainSteps: '代わりに、基本の4ステップをご覧ください。',
  writtenByAi: 'AIが作成',
  aiCaution: 'AIは間違えることがあります。大切なことは、ご自身でも確かめてください。',
  save: '保存する',
  isSaved: '保存済みです。',
  regenerate: '作り直す',
  share: '共有する',
  yours: 'これまでのアドバイス',
  latest: '最新のアドバイス',
  saved: '保存したアドバイス',
  noneSaved: '保存したアドバイスはありません',
  noneSavedHelp: 'アドバイスの画面で「保存する」をタップすると、ここに残ります。',
  delete: '削除',
  deleteTitle: 'このアドバイスを削除しますか？',
  deleteHelp: '入力した内容も一緒に削除されます。元には戻せません。',
  confirmDelete: 'アドバイスを削除する',
  deleteAll: 'すべて削除',
  deleteAllTitle: 'すべてのアドバイスを削除しますか？',
  deleteAllHelp: '保存していないものも含め、これまでの相談をすべて削除します。元には戻せません。',
  confirmDeleteAll: 'すべて削除する',
  stepNumber: 'ステップ{{number}}',
  steps: {
    calmDown: {
      title: '気持ちを落ち着ける',
      advice:
        '20分ほど離れて、気持ちが静まることをしましょう。いつ話を再開するかは伝えておきます。',
      evidence:
        'なぜ役立つか：気持ちが高ぶったままでは、うまく話せません。休憩で体の緊張がおさまります（Gottmanの観察研究）。',
    },
    acknowledge: {
      title: '相手の気持ちを認める',
      advice:
        'ふたりの共通の友人になったつもりで、けんかをふり返ります。そのうえで、相手が感じたと思うことを言葉にしましょう。',
      evidence:
        'なぜ役立つか：120組の夫婦の実験で、第三者の視点に立つと、関係の満足度の低下が止まりました（Finkelら、2013年）。',
    },
    apologize: {
      title: '具体的に謝る',
      advice:
        '「でも」をつけずに、自分がしたことを具体的に謝ります。続けて、どう埋め合わせたいかを伝えましょう。',
      evidence:
        'なぜ役立つか：謝罪でいちばん大切なのは非を認めること、次が埋め合わせの申し出です（Lewickiら、2016年）。',
    },
    repairPlan: {
      title: '次に向けて約束する',
      advice: '「また同じことが起きたら、こうする」という小さな約束を、ひとつ一緒に決めましょう。',
      evidence:
        'なぜ役立つか：94件の検証で、「もし〜なら、こうする」と決めると実行しやすくなりました（GollwitzerとSheeran、2006年）。',
    },
  },
};
