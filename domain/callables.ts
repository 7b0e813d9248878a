import type { z } from 'zod/v3';

import { accountCallables } from './account/callables';
import { coupleCallables } from './couple/callables';
import { invitesCallables } from './invites/callables';
import { questionnaireCallables } from './questionnaire/callables';
import { quizCallables } from './quiz/callables';
import type { RefusalReason } from './refusal';
import { reviewDateCallables } from './reviewDate/callables';
import { rulesCallables } from './rules/callables';
import { COMMON_REFUSALS } from './shared/callable';
import { situationsCallables } from './situations/callables';

/** Each callable's request, reply and refusal reasons. The server and the app derive from it. */
export const callables = {
  ...accountCallables,
  ...coupleCallables,
  ...invitesCallables,
  ...questionnaireCallables,
  ...quizCallables,
  ...reviewDateCallables,
  ...rulesCallables,
  ...situationsCallables,
} as const;

type Callables = typeof callables;
export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = z.input<Callables[Name]['request']>;
export type ParsedRequest<Name extends CallableName> = z.output<Callables[Name]['request']>;
export type CallableReply<Name extends CallableName> = z.output<Callables[Name]['reply']>;

export function isDeclaredRefusal(name: CallableName, reason: unknown): reason is RefusalReason {
  const declaredReasons: unknown[] = [...COMMON_REFUSALS, ...callables[name].refusals];
  return declaredReasons.includes(reason);
}
