import type { LocalizedText } from '../shared/language';

export interface Helpline {
  label: LocalizedText;
  number: string;
  /** `manual` numbers are shown as text: iOS does not dial a number that contains `#`. */
  channel: 'tel' | 'sms' | 'manual';
}

export interface HelplineRegion {
  name: LocalizedText;
  helplines: readonly Helpline[];
}

const EMERGENCY: LocalizedText = { en: 'In danger now (police)', ja: '今すぐ危険なとき（警察）' };

export const HELPLINE_REGIONS: readonly HelplineRegion[] = [
  {
    name: { en: 'Japan', ja: '日本' },
    helplines: [
      { label: EMERGENCY, number: '110', channel: 'tel' },
      {
        label: {
          en: 'Domestic abuse: DV Soudan Plus (free, 24 hours)',
          ja: 'DV相談＋（無料・24時間）',
        },
        number: '0120-279-889',
        channel: 'tel',
      },
      {
        label: {
          en: 'Your local support center (dial it yourself)',
          ja: '最寄りのDV相談窓口（電話アプリで入力）',
        },
        number: '#8008',
        channel: 'manual',
      },
      {
        label: {
          en: 'Thoughts of self-harm: Yorisoi Hotline',
          ja: '生きるのがつらいとき（よりそいホットライン）',
        },
        number: '0120-279-338',
        channel: 'tel',
      },
    ],
  },
  {
    name: { en: 'United States', ja: 'アメリカ' },
    helplines: [
      { label: EMERGENCY, number: '911', channel: 'tel' },
      { label: { en: 'Domestic abuse', ja: 'DVの相談' }, number: '800-799-7233', channel: 'tel' },
      {
        label: { en: 'Domestic abuse: text START', ja: 'DVの相談（SMSで START と送信）' },
        number: '88788',
        channel: 'sms',
      },
      {
        label: { en: 'Thoughts of self-harm', ja: '生きるのがつらいとき' },
        number: '988',
        channel: 'tel',
      },
    ],
  },
  {
    name: { en: 'United Kingdom', ja: 'イギリス' },
    helplines: [
      { label: EMERGENCY, number: '999', channel: 'tel' },
      { label: { en: 'Domestic abuse', ja: 'DVの相談' }, number: '0808 2000 247', channel: 'tel' },
      {
        label: { en: 'Domestic abuse: for men', ja: 'DVの相談（男性）' },
        number: '0808 801 0327',
        channel: 'tel',
      },
      {
        label: { en: 'Domestic abuse: for LGBT+ people', ja: 'DVの相談（LGBT+）' },
        number: '0800 999 5428',
        channel: 'tel',
      },
      {
        label: {
          en: 'Thoughts of self-harm: Samaritans',
          ja: '生きるのがつらいとき（Samaritans）',
        },
        number: '116 123',
        channel: 'tel',
      },
    ],
  },
];
