import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  title: '設定',
  language: '言語',
  languages: {
    device: '端末に合わせる',
    en: 'English',
    ja: '日本語',
  },
  safety: '安全',
  account: 'アカウント',
  version: 'こゆび {{version}}',
};
