import type { Messages } from '../en';

export const common: Messages['common'] = {
  back: '戻る',
  close: '閉じる',
  notNow: 'やめておく',
  retry: '再試行',
  leaveTitle: 'この画面を離れますか？',
  leaveHelp: '入力した内容は失われます。',
  confirmLeave: '離れる',
  loading: '読み込み中…',
  yourTurn: 'あなたの番',
  tellPartner: 'パートナーに知らせる',
  copied: 'コピーしました。メッセージに貼り付けてください。',
  showOlder: 'さらに表示',
  offline: 'オフラインです。閲覧と下書きの編集はできます。',
  offlineSignedOut: 'オフラインです。インターネットに接続してください。',
  syncFailed: '最新の内容を取得できませんでした。表示が古い可能性があります。',
  needsConnection: 'インターネット接続が必要です',
  needsConnectionHelp: 'この端末には保存されていません。接続が戻ると表示されます。',
  olderNeedsConnection: 'これより前の記録を見るには、インターネット接続が必要です。',
  loadFailed: '読み込めませんでした',
  loadFailedHelp: 'データは失われていません。もう一度お試しください。',
  notFound: 'ページが見つかりません',
  notFoundHelp: 'リンクが間違っているか、すでに削除された可能性があります。',
  languages: {
    en: '英語',
    ja: '日本語',
  },
  draftFaults: {
    unsaved:
      '下書きをこの端末に保存できませんでした。空き容量を増やすか、アプリを閉じる前に送信してください。',
    unreadable: 'この端末にあった下書きを開けませんでした。このまま編集すると上書きされます。',
  },
};
