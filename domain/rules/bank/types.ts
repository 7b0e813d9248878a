import type { LocalizedText } from '../../shared/language';
import type { CoupleKind } from '../household';
import type { Topic } from '../topics';

export interface QuestionOption {
  /** Stored in answers; never changes. */
  id: string;
  /** Short text of the choice in the editor. */
  label: LocalizedText;
  /** The complete clause that the couple agrees on. */
  clause: LocalizedText;
  /**
   * The option is offered once per member, and the answer stores the chosen member's id. In
   * `label` and `clause`, `{member}` is that member and `{other}` is their partner.
   */
  namesMember?: true;
}

interface QuestionBase {
  /** Stored in answers; never changes. */
  id: string;
  topic: Topic;
  /** The heading of the resulting rule. */
  title: LocalizedText;
  prompt: LocalizedText;
  /** One line on why the question matters. */
  rationale: LocalizedText;
  /** Offered only to these kinds of couple; to all when absent. */
  coupleKinds?: readonly CoupleKind[];
  /** Offered only when the household includes children. */
  requiresChildren?: true;
}

export interface ChoiceQuestion extends QuestionBase {
  kind: 'choice';
  options: readonly QuestionOption[];
  /** The answer appears on the housework map. */
  isHouseworkTask?: true;
}

export interface TextQuestion extends QuestionBase {
  kind: 'text';
  example: LocalizedText;
}

export type RuleTemplateQuestion = ChoiceQuestion | TextQuestion;
