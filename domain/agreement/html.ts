import escapeHtml from 'escape-html';

/** Markup that is safe to insert as it is. */
export interface SafeHtml {
  readonly markup: string;
}

export type HtmlValue = string | SafeHtml | false | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false) return '';
  if (typeof value === 'string') return escapeHtml(value);
  return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string, so that typed text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return { markup: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}
