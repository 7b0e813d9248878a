import type { Messages } from '../en';

export const shell: Messages['shell'] = {
  appName: 'こゆび',
  tabWithTurn: '{{title}}、あなたの番',
  goHome: 'ホームへ',
  crashed: '画面を表示できませんでした',
  crashedHelp: 'ルールと下書きは残っています。再試行するか、アプリを開き直してください。',
  settingsMissing: 'ビルドの設定が不足しています',
  settingsMissingHelp: '.env に {{names}} を設定して、もう一度ビルドしてください。',
};
