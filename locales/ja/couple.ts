import type { Messages } from '../en';

export const couple: Messages['couple'] = {
  names: '{{userName}} と {{partnerName}}',
  ownName: '{{name}}（あなた）',
  linkedSince: '{{date}}から連携中',
  formerMember: '退会したメンバー',
  locked: 'ふたりで使う機能です',
  pastLinks: '過去の連携',
  linkEnded:
    '{{date}}に連携が解除されました。これまでのルールやクイズの結果は、引き続き見られます。',
  unlinkedOn: '{{date}}に連携を解除',
  unlink: '連携を解除',
  unlinkTitle: '{{name}}さんとの連携を解除しますか？',
  unlinkHelp:
    'ルールの履歴と終了したクイズは、ふたりとも引き続き閲覧できます。返事待ちの提案、進行中のクイズ、未公開の回答は取り消され、性格診断の共有も終わります。もう一度連携すると、続きから再開できます。',
  confirmUnlink: '解除する',
  unlinkedWhileEditing:
    '連携が解除されたため、送信できません。入力した内容は、この端末に残っています。',
};
