import { useCallback } from 'react';
import { z } from 'zod/v3';
import { useStore } from 'zustand';

import type { CallableRequest } from '@/domain/callables';
import { hasSafetyConcern } from '@/domain/safety/concern';
import { idSchema } from '@/domain/shared/primitives';
import type { SituationRequest } from '@/domain/situations/request';

import { reportUnexpectedError } from '../crashReports';
import { getFailureCode, type FailureCode } from '../failure';
import type { Observer } from '../firebase/client';
import { callFunction } from '../firestore/callFunction';
import { watchSituationRequest } from '../firestore/situationRequests';
import { DeviceStore, useDeviceSelector } from './core/deviceStore';
import { createReady, useLiveValue, type Loadable } from './core/loadable';
import { createSessionStore, getSessionScope } from './core/sessionScope';
import { savedSuggestions } from './savedSuggestionsStore';
import { sendCommand } from './sendCommand';
import { useUser } from './userStore';

export type SuggestionQuery = CallableRequest<'generateSuggestion'>;

/** The latest call. It lives outside any screen, and its typed text is never written to storage. */
export interface SuggestionCall {
  query: SuggestionQuery;
  outcome:
    | { status: 'needsConsent' | 'sending' }
    | { status: 'replied'; request: SituationRequest }
    | { status: 'failed'; failure: FailureCode };
}

const callStore = createSessionStore<{ call: SuggestionCall | null }>({ call: null });

/** Keyed by user id. Leads back to a result after a relaunch. */
export const latestRequestIds = new DeviceStore({
  area: 'cache',
  name: 'latestRequestIds',
  schema: idSchema,
});

/** Keyed by user id. */
const aiConsents = new DeviceStore({ area: 'cache', name: 'aiConsents', schema: z.literal(true) });

async function sendCall(call: SuggestionCall): Promise<void> {
  const { userId } = getSessionScope();
  const previousRequestId = await latestRequestIds.load(userId);
  latestRequestIds.set(userId, call.query.requestId);

  let outcome: SuggestionCall['outcome'];
  try {
    const { request } = await callFunction('generateSuggestion', call.query);
    outcome = { status: 'replied', request };
  } catch (error) {
    reportUnexpectedError(error);
    outcome = { status: 'failed', failure: getFailureCode(error) };
  }
  if (callStore.getState().call !== call) return;
  callStore.setState({ call: { ...call, outcome } });
  // A refused call stored no request, so the previous one is still the latest.
  if (outcome.status === 'failed' && outcome.failure !== 'unreachable') {
    latestRequestIds.set(userId, previousRequestId);
  }
}

/**
 * Starts a call, and resolves without waiting for its reply. Nothing leaves the device if the text
 * raises a safety concern or the user has not consented yet.
 */
export async function requestSuggestion(query: SuggestionQuery): Promise<void> {
  const { userId } = getSessionScope();
  if (!query.isSafetyConcernDismissed && hasSafetyConcern(Object.values(query.inputs))) {
    callStore.setState({
      call: { query, outcome: { status: 'failed', failure: 'safetyConcern' } },
    });
  } else if (await aiConsents.load(userId)) {
    const call: SuggestionCall = { query, outcome: { status: 'sending' } };
    callStore.setState({ call });
    void sendCall(call);
  } else {
    callStore.setState({ call: { query, outcome: { status: 'needsConsent' } } });
  }
}

export function consentAndRequestSuggestion(query: SuggestionQuery): Promise<void> {
  aiConsents.set(getSessionScope().userId, true);
  return requestSuggestion(query);
}

/** Drops the call `requestId` with its typed text, and the link to it from the Situations tab. */
export function discardRequest(requestId: string): void {
  const { userId } = getSessionScope();
  if (callStore.getState().call?.query.requestId === requestId) callStore.setState({ call: null });
  if (latestRequestIds.get(userId) === requestId) latestRequestIds.set(userId, null);
}

export async function deleteAllRequests(): Promise<void> {
  const { user } = await sendCommand('deleteSituationRequests', {});
  callStore.setState({ call: null });
  latestRequestIds.set(user.id, null);
}

export function useIsLatestCallFlagged(): boolean {
  return useStore(callStore, ({ call }) => {
    if (call?.outcome.status === 'replied') return call.outcome.request.hasSafetyConcern;
    return call?.outcome.status === 'failed' && call.outcome.failure === 'safetyConcern';
  });
}

export function useSuggestionCall(requestId: string): SuggestionCall | null {
  return useStore(callStore, ({ call }) => (call?.query.requestId === requestId ? call : null));
}

/** The request from the saved cache, the call's reply or, if the reply was lost, a listener. */
export function useSituationRequest(requestId: string): Loadable<SituationRequest | null> {
  const userId = useUser().id;
  const savedRequest = useDeviceSelector(savedSuggestions.snapshots, userId, (snapshot) =>
    snapshot?.documents.find(({ id }) => id === requestId),
  );
  const outcome = useSuggestionCall(requestId)?.outcome;
  const reply = outcome?.status === 'replied' ? outcome.request : null;
  const knownRequest = savedRequest ?? (reply?.status === 'pending' ? null : reply);
  const subscribe = useCallback(
    (observer: Observer<SituationRequest | null>) =>
      watchSituationRequest({ userId, id: requestId }, observer),
    [userId, requestId],
  );
  const liveRequest = useLiveValue(knownRequest ? null : subscribe);
  return knownRequest ? createReady(knownRequest) : liveRequest;
}
