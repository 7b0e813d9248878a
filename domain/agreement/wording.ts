import type { CoupleKind } from '../rules/household';
import type { LocalizedText } from '../shared/language';

export const TITLES: Record<CoupleKind, LocalizedText> = {
  engaged: { en: 'Prenuptial Agreement', ja: '婚前契約書' },
  married: { en: 'Marital Agreement', ja: '夫婦間の合意書' },
  unmarried: { en: 'Partnership Agreement', ja: 'パートナーシップ合意書' },
};

export const PARTY_LABELS: readonly [LocalizedText, LocalizedText] = [
  { en: 'Party A', ja: '甲' },
  { en: 'Party B', ja: '乙' },
];

const PREAMBLE_CONTEXTS: Record<CoupleKind, LocalizedText> = {
  engaged: { en: 'who intend to marry', ja: '婚姻するにあたり' },
  married: { en: 'who are married to each other', ja: '婚姻生活を続けるにあたり' },
  unmarried: { en: 'who are partners in life', ja: '人生のパートナーとして' },
};

export function createPreamble(
  coupleKind: CoupleKind,
  [firstName, secondName]: readonly [LocalizedText, LocalizedText],
): LocalizedText {
  const context = PREAMBLE_CONTEXTS[coupleKind];
  return {
    en: `${firstName.en} (“Party A”) and ${secondName.en} (“Party B”), ${context.en}, agree on the following terms for their life together. In this agreement, “we” means both parties.`,
    ja: `${firstName.ja}（以下「甲」という。）と${secondName.ja}（以下「乙」という。）は、${context.ja}、共同生活に関して次のとおり合意する。本書において「双方」とは、甲および乙をいう。`,
  };
}

export function createChapterHeading(number: number, title: LocalizedText): LocalizedText {
  return { en: `Part ${number}. ${title.en}`, ja: `第${number}章　${title.ja}` };
}

export function createArticleHeading(number: number, title: LocalizedText): LocalizedText {
  return { en: `Article ${number}. ${title.en}`, ja: `第${number}条（${title.ja}）` };
}

export function createScheduleHeading(number: number, party: LocalizedText): LocalizedText {
  return {
    en: `Schedule ${number}. Assets and debts of ${party.en}`,
    ja: `別紙${number}　${party.ja}の財産目録`,
  };
}

export const LABELS = {
  formerMember: { en: 'Former member', ja: '退会したメンバー' },
  note: { en: 'Note: ', ja: '付記：' },
  record: { en: 'Record of agreement', ja: '合意の記録' },
  version: { en: 'Version', ja: '版' },
  proposed: { en: 'Proposed', ja: '提案' },
  approved: { en: 'Approved', ja: '承認' },
  fingerprint: { en: 'Content fingerprint', ja: '内容の照合コード' },
  japanTime: { en: ' (Japan time)', ja: '（日本時間）' },
  signatures: { en: 'Signatures', ja: '署名' },
  closing: {
    en: 'To confirm this agreement, the parties sign two copies and each keeps one.',
    ja: '本合意の成立を証するため、本書2通を作成し、甲乙が署名押印のうえ、各1通を保有する。',
  },
  date: { en: 'Date', ja: '日付' },
  address: { en: 'Address', ja: '住所' },
  legalName: { en: 'Legal name', ja: '氏名' },
  signature: { en: 'Signature', ja: '署名' },
  seal: { en: 'Seal', ja: '印' },
  assets: { en: 'Assets', ja: '資産' },
  debts: { en: 'Debts', ja: '負債' },
  details: { en: 'Institution or location', ja: '金融機関・所在など' },
  amount: { en: 'Amount or value', ja: '金額・評価額' },
  disclaimer: {
    en: 'This document records what one Koyubi account proposed and the other approved, and when. Koyubi has not checked the identity or free consent of either party. It is not notarized or registered, and it is not legal advice. Whether a term binds depends on the term and on the law that applies; ask a lawyer or notary.',
    ja: '本書は、Koyubiの一方のアカウントが提案し、他方が承認した内容とその日付を記録したものです。Koyubiは、本人確認や自由な意思の確認を行っていません。公証や登記を受けたものではなく、法的助言でもありません。各条項の効力は、その内容と適用される法律によって異なります。弁護士または公証人にご相談ください。',
  },
} as const satisfies Record<string, LocalizedText>;
