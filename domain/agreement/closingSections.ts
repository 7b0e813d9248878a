import { html, type HtmlValue, type SafeHtml } from './html';
import { renderColumns, renderHeading, renderLines, type Agreement, type Party } from './layout';
import { createScheduleHeading, LABELS } from './wording';
import { formatDate } from '../shared/format';
import type { Language, LocalizedText } from '../shared/language';
import { getDayAtOffset, JAPAN_UTC_OFFSET_MS } from '../shared/time';

const ASSET_ROW_COUNT = 12;
const DEBT_ROW_COUNT = 6;

function renderRow(agreement: Agreement, label: LocalizedText, value: HtmlValue): SafeHtml {
  return html`<tr>
    <th scope="row">${renderLines(agreement, label)}</th>
    <td>${value}</td>
  </tr>`;
}

function renderSignatureBlock(agreement: Agreement, party: Party): SafeHtml {
  const partyLabel = agreement.languages.map((language) => party.label[language]).join(' / ');
  const sealLabel = agreement.languages.includes('ja') ? LABELS.seal.ja : LABELS.seal.en;
  return html`<h3>${partyLabel}</h3>
    <table>
      <tbody>
        ${renderRow(agreement, LABELS.date, '')}
        ${renderRow(agreement, LABELS.legalName, party.legalName)}
      </tbody>
      <tbody class="handwritten">
        ${renderRow(agreement, LABELS.address, '')}
        ${renderRow(agreement, LABELS.signature, html`<span class="seal">${sealLabel}</span>`)}
      </tbody>
    </table>`;
}

export function renderSignatures(agreement: Agreement): SafeHtml {
  return html`<section>
    ${renderHeading(agreement, LABELS.signatures)}
    ${renderColumns(agreement, (language) => html`<div class="closing">${LABELS.closing[language]}</div>`)}
    ${agreement.parties.map((party) => renderSignatureBlock(agreement, party))}
  </section>`;
}

/** Dates are Japan's, so that printouts made in different time zones are identical. */
function renderEvent(agreement: Agreement, memberId: string, timestamp: number): SafeHtml[] {
  const [firstParty, secondParty] = agreement.parties;
  const { label, name } = firstParty.memberId === memberId ? firstParty : secondParty;
  const formatDay = (language: Language): string =>
    formatDate(getDayAtOffset(timestamp, JAPAN_UTC_OFFSET_MS), language) +
    LABELS.japanTime[language];
  return renderLines(agreement, {
    en: `${label.en} (${name.en}), ${formatDay('en')}`,
    ja: `${label.ja}（${name.ja}）　${formatDay('ja')}`,
  });
}

export function renderRecord(agreement: Agreement): SafeHtml {
  const { versionNo, proposerId, createdAt, reviewerId, decidedAt, fingerprint } =
    agreement.version;
  return html`<section>
    ${renderHeading(agreement, LABELS.record)}
    <table>
      ${renderRow(agreement, LABELS.version, String(versionNo))}
      ${renderRow(agreement, LABELS.proposed, renderEvent(agreement, proposerId, createdAt))}
      ${renderRow(agreement, LABELS.approved, renderEvent(agreement, reviewerId, decidedAt))}
      ${renderRow(agreement, LABELS.fingerprint, fingerprint)}
    </table>
    ${renderColumns(agreement, (language) => html`<div class="disclaimer">${LABELS.disclaimer[language]}</div>`)}
  </section>`;
}

function renderBlankTable(agreement: Agreement, title: LocalizedText, rowCount: number): SafeHtml {
  const columns = [title, LABELS.details, LABELS.amount];
  const headerCells = columns.map((label) => html`<th>${renderLines(agreement, label)}</th>`);
  const blankCells = columns.map(() => html`<td></td>`);
  const rows = [headerCells, ...Array.from({ length: rowCount }, () => blankCells)];
  return html`<table>
    ${rows.map(
      (cells) =>
        html`<tr>
          ${cells}
        </tr>`,
    )}
  </table>`;
}

export function renderSchedules(agreement: Agreement): SafeHtml[] {
  return agreement.parties.map(
    ({ label }, index) =>
      html`<section class="schedule">
        ${renderHeading(agreement, createScheduleHeading(index + 1, label))}
        ${renderBlankTable(agreement, LABELS.assets, ASSET_ROW_COUNT)}
        ${renderBlankTable(agreement, LABELS.debts, DEBT_ROW_COUNT)}
      </section>`,
  );
}
