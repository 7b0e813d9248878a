import type { Messages } from '../en';

export const agreement: Messages['agreement'] = {
  export: 'PDFを書き出す',
  fingerprint: '照合コード {{code}}',
  language: '書面の言語',
  languageModes: {
    en: '英語',
    ja: '日本語',
    both: '日英併記',
  },
  legalName: '{{name}}の氏名（任意）',
  legalNameHint: '氏名はこの端末にだけ保存されます。空欄にすると、印刷後に手書きできます。',
  schedules: '記入用の財産目録を付ける',
  create: 'PDFを作成する',
  disclaimer:
    'このPDFは、一方が提案し、他方が承認した内容の記録です。公証や登記を受けたものではなく、法的助言でもありません。照合コードが同じ書面は、同じ合意内容から作られています。',
};
