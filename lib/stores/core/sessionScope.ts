import { createStore, type StoreApi } from 'zustand';

/** One sign-in. Asynchronous work checks `isActive` so that it stores nothing after sign-out. */
export interface SessionScope {
  userId: string;
  isActive: boolean;
}

let currentScope: SessionScope = { userId: '', isActive: false };
const resetCallbacks: (() => void)[] = [];

export function getSessionScope(): SessionScope {
  return currentScope;
}

export function openSessionScope(userId: string): void {
  currentScope.isActive = false;
  currentScope = { userId, isActive: true };
}

export function closeSessionScope(): void {
  currentScope.isActive = false;
  resetCallbacks.forEach((reset) => reset());
}

export function onSessionScopeClose(reset: () => void): void {
  resetCallbacks.push(reset);
}

/** A store that returns to `initialState` at sign-out. */
export function createSessionStore<State>(initialState: State): StoreApi<State> {
  const store = createStore(() => initialState);
  onSessionScopeClose(() => store.setState(initialState, true));
  return store;
}
