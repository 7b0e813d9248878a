import { isBlankAnswer } from './answerValidation';
import { findQuestion } from './bank';
import { SHARED_TASK_OPTION_IDS } from './bank/taskOptions';
import { sortItems } from './buildItems';
import type { RuleItem } from './item';

export interface HouseworkMap {
  /** Keyed by user id. */
  tasksByMember: Record<string, RuleItem[]>;
  sharedTasks: RuleItem[];
  /** Tasks answered with "Something else". */
  otherTasks: RuleItem[];
}

export function isHouseworkTask(item: RuleItem): boolean {
  const question = findQuestion(item.key);
  return question?.kind === 'choice' && question.isHouseworkTask === true && !isBlankAnswer(item);
}

export function createHouseworkMap(items: readonly RuleItem[]): HouseworkMap {
  const map: HouseworkMap = { tasksByMember: {}, sharedTasks: [], otherTasks: [] };
  for (const task of sortItems(items.filter(isHouseworkTask))) {
    if (task.memberId) (map.tasksByMember[task.memberId] ??= []).push(task);
    else if (SHARED_TASK_OPTION_IDS.includes(task.optionId ?? '')) map.sharedTasks.push(task);
    else map.otherTasks.push(task);
  }
  return map;
}
