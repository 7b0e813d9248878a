import type { RuleItem } from './item';
import type { Language } from '../shared/language';

/** The two members' names, keyed by user id. */
export type MemberNames = Readonly<Record<string, string>>;

export interface ItemText {
  title: string;
  /** The chosen clause, or the typed rule. */
  body: string;
  /** The typed note on a chosen clause. */
  note: string;
}

/** Replaces `{member}` and `{other}` in the question bank's text. Never applied to typed text. */
export function insertNames(template: string, memberId: string | null, names: MemberNames): string {
  const otherId = Object.keys(names).find((id) => id !== memberId);
  return template.replace(/\{member\}|\{other\}/g, (placeholder) => {
    const id = placeholder === '{member}' ? memberId : otherId;
    return names[id ?? ''] ?? '';
  });
}

/** The rule as a reader of `language` sees it. Untranslated typed text shows as it is. */
export function getItemText(item: RuleItem, language: Language, names: MemberNames): ItemText {
  const typedText = item.translation?.language === language ? item.translation : item;
  const title = item.wording?.title[language] ?? typedText.title;
  const clause = item.wording?.clause?.[language];
  return clause
    ? { title, body: insertNames(clause, item.memberId, names), note: typedText.body }
    : { title, body: typedText.body, note: '' };
}

/** The typed wording that `getItemText` does not show in `language`; empty if there is only one. */
export function getOtherLanguageText(item: RuleItem, language: Language): string {
  if (!item.translation) return '';
  const { title, body } = item.translation.language === language ? item : item.translation;
  return title ? `${title}\n${body}` : body;
}
