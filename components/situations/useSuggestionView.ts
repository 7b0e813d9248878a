import {
  getRequestDeadline,
  type SituationRequest,
  type Suggestion,
} from '@/domain/situations/request';
import type { FailureCode } from '@/lib/failure';
import type { Loadable } from '@/lib/stores/core/loadable';
import {
  useSituationRequest,
  useSuggestionCall,
  type SuggestionCall,
  type SuggestionQuery,
} from '@/lib/stores/situationsStore';

import { useNow } from '../shared/useNow';

const DEADLINE_CHECK_INTERVAL_MS = 5000;

type SuggestionState =
  | { status: 'needsConsent' | 'pending' }
  | { status: 'succeeded'; request: SituationRequest; suggestion: Suggestion }
  /** `failure` is null if the call went through and the model failed. */
  | { status: 'failed'; failure: FailureCode | null }
  | { status: 'unknown'; lookup: Loadable<unknown> };

export interface SuggestionView {
  state: SuggestionState;
  kind?: SituationRequest['kind'];
  /** What was asked. Absent after a relaunch if the text was not stored. */
  query?: SuggestionQuery;
}

/** The stored request outranks a failed call, whose reply may only have been lost. */
function getState(
  lookup: Loadable<SituationRequest | null>,
  outcome: SuggestionCall['outcome'] | undefined,
  now: number,
): SuggestionState {
  const request = lookup.status === 'ready' ? lookup.value : null;
  if (outcome?.status === 'failed' && !request) return outcome;
  if (request?.hasSafetyConcern) return { status: 'failed', failure: 'safetyConcern' };
  if (outcome?.status === 'needsConsent') return { status: 'needsConsent' };
  if (request?.suggestion) return { status: 'succeeded', request, suggestion: request.suggestion };
  if (request?.status === 'failed') return { status: 'failed', failure: null };
  if (outcome?.status === 'sending') return { status: 'pending' };
  if (!request) return { status: 'unknown', lookup };
  return now < getRequestDeadline(request)
    ? { status: 'pending' }
    : { status: 'failed', failure: null };
}

function getStoredQuery({
  id,
  kind,
  language,
  inputs,
}: SituationRequest): SuggestionQuery | undefined {
  return inputs
    ? { requestId: id, kind, language, inputs, isSafetyConcernDismissed: false }
    : undefined;
}

export function useSuggestionView(requestId: string): SuggestionView {
  const call = useSuggestionCall(requestId);
  const lookup = useSituationRequest(requestId);
  const state = getState(lookup, call?.outcome, useNow(DEADLINE_CHECK_INTERVAL_MS));
  if (call) return { state, kind: call.query.kind, query: call.query };
  const request = lookup.status === 'ready' ? lookup.value : null;
  return request ? { state, kind: request.kind, query: getStoredQuery(request) } : { state };
}
