import { html, type SafeHtml } from './html';
import type { RuleVersion } from '../rules/proposal';
import type { Language, LocalizedText } from '../shared/language';

export interface Party {
  memberId: string;
  /** 甲 or 乙. */
  label: LocalizedText;
  /** Empty unless typed at export. */
  legalName: string;
  /** The legal name, or else the display name. */
  name: LocalizedText;
}

export interface Agreement {
  version: RuleVersion;
  parties: readonly [Party, Party];
  languages: readonly Language[];
}

/** One column per language, side by side. */
export function renderColumns(
  { languages }: Agreement,
  renderColumn: (language: Language) => SafeHtml,
): SafeHtml {
  const columns = languages.map(
    (language) => html`<div lang="${language}">${renderColumn(language)}</div>`,
  );
  return html`<div class="columns">${columns}</div>`;
}

/** One line per language, for table cells. */
export function renderLines({ languages }: Agreement, text: LocalizedText): SafeHtml[] {
  return languages.map((language) => html`<div lang="${language}">${text[language]}</div>`);
}

export function renderHeading(agreement: Agreement, heading: LocalizedText): SafeHtml {
  return renderColumns(agreement, (language) => html`<h2>${heading[language]}</h2>`);
}
