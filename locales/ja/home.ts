import type { Messages } from '../en';

export const home: Messages['home'] = {
  title: 'ホーム',
  greetings: {
    morning: 'おはようございます、\n{{name}}さん',
    afternoon: 'こんにちは、\n{{name}}さん',
    evening: 'こんばんは、\n{{name}}さん',
  },
  locked: '連携後に使えます',
  historyOnly: '履歴を見られます',
  noRules: 'まだありません',
  situationsHint: 'デート、贈り物、仲直り',
  personalityHint: '5つの特性を比較',
};
