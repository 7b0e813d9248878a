import { z } from 'zod/v3';

import {
  personalityResultSchema,
  scoreTraits,
  type PersonalityResult,
} from '@/domain/personality/result';

import { watchPersonalityResult, writePersonalityResult } from '../firestore/personalityResults';
import { DeviceStore, useDeviceValue } from './core/deviceStore';
import { createReady, useUnavailable, type Loadable } from './core/loadable';
import { getSessionScope } from './core/sessionScope';
import { useBackgroundListener } from './core/useBackgroundListener';
import { useUser } from './userStore';

/** The wrapper object tells "the server has no result" from "not synced yet". */
export const personalityResults = new DeviceStore({
  area: 'cache',
  name: 'personalityResults',
  schema: z.object({ result: personalityResultSchema.nullable() }),
});

function applyResult(result: PersonalityResult | null): void {
  personalityResults.set(getSessionScope().userId, { result });
}

export function usePersonalityListener(): void {
  useBackgroundListener(useUser().id, watchPersonalityResult, applyResult);
}

export function usePersonalityResult(): Loadable<PersonalityResult | null> {
  const entry = useDeviceValue(personalityResults, useUser().id);
  const unavailable = useUnavailable();
  return entry ? createReady(entry.result) : unavailable;
}

/** Null `answers` remove the result. */
export async function savePersonalityAnswers(answers: number[] | null): Promise<void> {
  const scope = getSessionScope();
  const { userId } = scope;
  const result = answers && { userId, answers, traits: scoreTraits(answers), takenAt: Date.now() };
  await writePersonalityResult(userId, result);
  if (scope.isActive) applyResult(result);
}
