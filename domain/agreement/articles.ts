import { html, type SafeHtml } from './html';
import { renderColumns, renderHeading, type Agreement } from './layout';
import { createArticleHeading, createChapterHeading, LABELS } from './wording';
import type { RuleItem } from '../rules/item';
import { getItemText, type ItemText } from '../rules/itemText';
import { getTopicTitle } from '../rules/topics';
import type { Language } from '../shared/language';

function getArticleText({ parties }: Agreement, item: RuleItem, language: Language): ItemText {
  const names = Object.fromEntries(
    parties.map(({ memberId, label }) => [memberId, label[language]]),
  );
  return getItemText(item, language, names);
}

function renderArticle(agreement: Agreement, item: RuleItem, number: number): SafeHtml {
  const texts = {
    en: getArticleText(agreement, item, 'en'),
    ja: getArticleText(agreement, item, 'ja'),
  };
  const heading = createArticleHeading(number, { en: texts.en.title, ja: texts.ja.title });
  return renderColumns(agreement, (language) => {
    const { body, note } = texts[language];
    return html`<h3>${heading[language]}</h3>
      <p>${body}</p>
      ${note !== '' && html`<p>${LABELS.note[language]}${note}</p>`}`;
  });
}

/** A chapter heading is inside its first article's section, so no page break separates them. */
export function renderArticles(agreement: Agreement): SafeHtml[] {
  const { items, household } = agreement.version;
  const topics = [...new Set(items.map(({ topic }) => topic))];
  return items.map((item, index) => {
    const startsChapter = item.topic !== items[index - 1]?.topic;
    const chapterHeading = createChapterHeading(
      topics.indexOf(item.topic) + 1,
      getTopicTitle(item.topic, household.coupleKind),
    );
    return html`<section>
      ${startsChapter && renderHeading(agreement, chapterHeading)}
      ${renderArticle(agreement, item, index + 1)}
    </section>`;
  });
}
