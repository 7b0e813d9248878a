export const settings = {
  title: 'Settings',
  language: 'Language',
  languages: {
    device: 'Same as device',
    en: 'English',
    ja: '日本語',
  },
  safety: 'Safety',
  account: 'Account',
  version: 'Koyubi {{version}}',
};
