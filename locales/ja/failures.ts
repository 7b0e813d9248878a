import type { Messages } from '../en';

export const failures: Messages['failures'] = {
  unreachable:
    'サーバーに接続できませんでした。入力内容は残っています。接続を確認して、もう一度お試しください。',
  unexpected: 'うまくいきませんでした。入力内容は残っています。もう一度お試しください。',
  wrongCredentials: 'メールアドレスまたはパスワードが正しくありません。',
  emailUnavailable: 'このアドレスは使用できません。入力を確認するか、ログインをお試しください。',
  weakPassword: 'より長く、推測されにくいパスワードにしてください。',
  tooManyAttempts: '試行回数が多すぎます。数分待ってから、もう一度お試しください。',
  signedOut:
    'ログインの有効期限が切れました。もう一度ログインすると、下書きの続きから再開できます。',
  recentSignInRequired: '安全のため、もう一度パスワードを入力してください。',
  invalidRequest:
    'この内容は受け付けられませんでした。入力内容は残っています。内容を確認するか、アプリを更新してください。',
  requestTooLarge:
    '内容が大きすぎて送信できません。入力内容は残っています。短くしてから、もう一度お試しください。',
  profileMissing:
    'プロフィールが見つかりません。いったんログアウトして、ログインし直してください。',
  notLinked: 'パートナーとの連携は解除されています。',
  idConflict:
    '前回の送信から状況が変わりました。入力内容は残っています。確認して、もう一度送信してください。',
  contention: 'ほかの操作と重なりました。もう一度お試しください。',
  emailUnverified: '先にメールアドレスを確認してください。',
  selfInvite: 'ご自身のアドレスです。パートナーのアドレスを入力してください。',
  alreadyLinked: 'すでにパートナーと連携しています。',
  invitePending: '返事待ちの招待があります。取り消すと、新しい招待を送れます。',
  inviteLimit: '今日の招待は上限の10件に達しました。{{resetTime}}から、また送れます。',
  inviteUnavailable: 'この招待は無効になりました。もう一度招待してもらってください。',
  inviteExpired: 'この招待は期限が切れています。もう一度招待してもらってください。',
  proposalPending:
    '返事を待っている提案があります。下書きは残っているので、その提案が決まってから送信してください。',
  noItems: 'ルールを1つ以上追加してください。',
  noChanges: '変更点がありません。ルールを編集してから送信してください。',
  requiredUnanswered:
    '未回答の必須の質問があります。下書きは残っています。回答かスキップをするか、アプリを更新してください。',
  proposalNotPending: 'この提案は、すでに決定済みか、取り下げられています。',
  proposalSuperseded:
    '古いルールをもとにした提案のため、承認できません。下書きとして開くと、最新のルールに合わせられます。',
  notReviewer: 'あなたの提案に返事ができるのは、パートナーだけです。',
  notProposer: '提案を取り下げられるのは、提案した本人だけです。',
  questionnaireOpen: 'このテーマはすでに始まっています。',
  questionnaireClosed: 'このテーマは中止されたか、すでに答え合わせが終わっています。',
  alreadySubmitted: 'すでに送信済みのため、変更できません。',
  roundOpen: 'すでに進行中のクイズがあります。',
  roundClosed: 'このクイズは終了したか、中止されました。',
  roundNotAnswering: 'ふたりとも問題を作り終えると、回答できます。',
  ownQuestion: '自分の問題には回答できません。',
  answerLocked: 'この問題は回答済みです。クイズを開き直すと、続きから再開できます。',
  suggestionLimit: '今日の相談は上限（20回）に達しました。{{resetTime}}から、また相談できます。',
  safetyConcern: 'あなたの安全がいちばん大切です。相談窓口をご覧ください。',
};
