import type { Messages } from '../en';

export const reviewDate: Messages['reviewDate'] = {
  next: '次の見直し：{{date}}',
  dueSince: '見直しの時期です（予定日：{{date}}）',
  due: 'ルールを見直す時期です',
  dueHelp: '今の暮らしに合っていますか？落ち着いたときに、ふたりで読み返してみましょう。',
  readRules: 'ルールを読み返す',
  stillRight: '今のままで大丈夫',
  marked: '見直し済みにしました',
  remindMe: 'その日に通知する',
  permissionDenied: '通知が許可されていません。端末の設定で許可してから、もう一度お試しください。',
  reminderTitle: 'こゆびからのお知らせ',
  reminderBody: 'ふたりで決めた、ふり返りの日です。',
};
