import type { Messages } from '../en';

export const invites: Messages['invites'] = {
  title: 'パートナー連携',
  linkWithPartner: 'パートナーと連携する',
  linkBenefit: '連携すると、ルールとクイズが使えます。',
  partnerEmail: 'パートナーのメールアドレス',
  partnerEmailHint: '相手がまだ登録していなくても大丈夫です。招待は7日間有効です。',
  send: '招待を送る',
  waiting: '招待を送りました',
  waitingHelp:
    '{{email}} 宛ての招待は、{{date}}まで有効です。メールは届かないので、あなたから知らせてください。',
  shareMessage:
    'ふたりの約束を決めるアプリ「こゆび」で招待を送りました。{{email}} でログインすると受け取れます。',
  cancel: '招待を取り消す',
  expired: '前回の招待は期限が切れました。もう一度送れます。',
  invitedBy: '{{name}}さんからの招待',
  invitedByHelp:
    '確認済みのアドレス {{email}} からの招待です。パートナーのものか確かめてから承諾してください。',
  accept: '承諾する',
  decline: '辞退する',
  declineTitle: 'この招待を辞退しますか？',
  declineHelp: '辞退したことは、相手には伝わりません。',
  confirmDecline: '招待を辞退する',
  block: 'この人をブロックする',
  blocked: 'ブロックした人',
  unblock: 'ブロックを解除',
  noneBlocked: 'ブロックした人はいません',
  noneBlockedHelp: '招待を辞退するときに、相手をブロックできます。相手に伝わることはありません。',
};
