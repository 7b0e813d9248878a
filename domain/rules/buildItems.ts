import { RefusalError } from '../refusal';
import { findQuestion, getQuestionOrder } from './bank';
import { indexByKey, type RuleAnswer, type RuleItem, type Wording } from './item';
import { TOPICS } from './topics';

/** Orders by topic, then by question. Custom rules follow in their existing order. */
export function sortItems<Item extends Pick<RuleAnswer, 'key' | 'topic'>>(
  items: readonly Item[],
): Item[] {
  return [...items].sort(
    (first, second) =>
      TOPICS.indexOf(first.topic) - TOPICS.indexOf(second.topic) ||
      getQuestionOrder(first.key) - getQuestionOrder(second.key),
  );
}

/** Undefined if the question bank does not offer `answer`. */
function findBankWording(answer: RuleAnswer): Wording | undefined {
  const question = findQuestion(answer.key);
  if (question?.topic !== answer.topic) return undefined;
  const options = question.kind === 'choice' ? question.options : [];
  const option = options.find(({ id }) => id === answer.optionId);
  if (answer.optionId !== null && !option) return undefined;
  if (Boolean(option?.namesMember) !== (answer.memberId !== null)) return undefined;
  return { title: question.title, clause: option?.clause ?? null };
}

function getWording(answer: RuleAnswer, agreedItem?: RuleItem): Wording | null {
  if (answer.source === 'custom') {
    const hasChoice = answer.optionId !== null || answer.memberId !== null;
    if (hasChoice || findQuestion(answer.key)) throw new RefusalError('invalidRequest');
    return null;
  }
  const isChoiceUnchanged =
    agreedItem?.topic === answer.topic &&
    agreedItem.optionId === answer.optionId &&
    agreedItem.memberId === answer.memberId;
  const wording = isChoiceUnchanged ? agreedItem.wording : findBankWording(answer);
  if (!wording) throw new RefusalError('invalidRequest');
  return wording;
}

/** Adds the bank's wording to `answer`, or the wording of `agreedItem` if the choice is the same. */
export function buildItem(answer: RuleAnswer, agreedItem?: RuleItem): RuleItem {
  return {
    ...answer,
    templateQuestionId: answer.source === 'template' ? answer.key : null,
    wording: getWording(answer, agreedItem),
    sinceVersionNo: null,
  };
}

export function buildItems(
  answers: readonly RuleAnswer[],
  memberIds: readonly string[],
  agreedItems: readonly RuleItem[] = [],
): RuleItem[] {
  if (answers.some(({ memberId }) => memberId !== null && !memberIds.includes(memberId))) {
    throw new RefusalError('invalidRequest');
  }
  const agreedItemsByKey = indexByKey(agreedItems);
  return sortItems(answers.map((answer) => buildItem(answer, agreedItemsByKey.get(answer.key))));
}

export function createBlankAnswer(
  identity: Pick<RuleAnswer, 'key' | 'topic' | 'source'>,
): RuleAnswer {
  return { ...identity, optionId: null, memberId: null, title: '', body: '', translation: null };
}
