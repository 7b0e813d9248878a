import type { QuestionOption } from './types';
import type { LocalizedText } from '../../shared/language';

export const SHARED_TASK_OPTION_IDS: readonly string[] = ['together', 'alternate'];

/** The ways to assign a housework task. `task` is a noun phrase, such as "the laundry". */
export function createTaskOptions(task: LocalizedText): QuestionOption[] {
  return [
    {
      id: 'one-member',
      namesMember: true,
      label: { en: '{member}', ja: '{member}' },
      clause: {
        en: `{member} is responsible for ${task.en}, and {other} steps in when needed.`,
        ja: `${task.ja}は{member}が担当し、必要なときは{other}が代わる。`,
      },
    },
    {
      id: 'together',
      label: { en: 'Both of us', ja: 'ふたりで' },
      clause: {
        en: `We share responsibility for ${task.en} equally.`,
        ja: `${task.ja}は、双方が等しく責任を持ち、協力して行う。`,
      },
    },
    {
      id: 'alternate',
      label: { en: 'We take turns', ja: '交代で' },
      clause: {
        en: `We take turns with ${task.en}, on a schedule that we set together.`,
        ja: `${task.ja}は、話し合って決めた順番で、交代で行う。`,
      },
    },
  ];
}
