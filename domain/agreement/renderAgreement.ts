import { renderArticles } from './articles';
import { renderRecord, renderSchedules, renderSignatures } from './closingSections';
import { html } from './html';
import { renderColumns, type Agreement, type Party } from './layout';
import type { AgreementOptions } from './options';
import { STYLESHEET } from './stylesheet';
import { createPreamble, LABELS, PARTY_LABELS, TITLES } from './wording';
import type { Couple } from '../couple/couple';
import type { RuleVersion } from '../rules/proposal';

type Members = Pick<Couple, 'memberIds' | 'members'>;

/** Parties follow `memberIds`, so that both partners print the same 甲 and 乙. */
function createParty(couple: Members, options: AgreementOptions, index: 0 | 1): Party {
  const memberId = couple.memberIds[index];
  const legalName = options.legalNames[index] ?? '';
  const name = legalName || couple.members[memberId]?.displayName;
  return {
    memberId,
    label: PARTY_LABELS[index],
    legalName,
    name: name ? { en: name, ja: name } : LABELS.formerMember,
  };
}

/** A self-contained HTML document of `version`, typeset for A4. */
export function renderAgreement(
  version: RuleVersion,
  couple: Members,
  options: AgreementOptions,
): string {
  const { languageMode } = options;
  const agreement: Agreement = {
    version,
    parties: [createParty(couple, options, 0), createParty(couple, options, 1)],
    languages: languageMode === 'both' ? ['ja', 'en'] : [languageMode],
  };
  const { coupleKind } = version.household;
  const title = TITLES[coupleKind];
  const [firstParty, secondParty] = agreement.parties;
  const preamble = createPreamble(coupleKind, [firstParty.name, secondParty.name]);
  const mainLanguage = languageMode === 'en' ? 'en' : 'ja';

  return html`<!doctype html>
    <html lang="${mainLanguage}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title[mainLanguage]}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${renderColumns(agreement, (language) => html`<h1>${title[language]}</h1>`)}
        ${renderColumns(agreement, (language) => html`<p>${preamble[language]}</p>`)}
        ${renderArticles(agreement)} ${renderSignatures(agreement)} ${renderRecord(agreement)}
        ${options.includesSchedules && renderSchedules(agreement)}
      </body>
    </html>`.markup;
}
