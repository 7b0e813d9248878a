import { useRef, useState } from 'react';

import { reportUnexpectedError } from '@/lib/crashReports';
import { getFailureCode, type FailureCode } from '@/lib/failure';
import { reconnectBackend, useConnection } from '@/lib/stores/connectionStore';

export interface ActionState {
  isBusy: boolean;
  /** False while an action that needs the server has no connection. */
  isAvailable: boolean;
  failure: FailureCode | null;
}

export interface Action<Arguments extends unknown[]> extends ActionState {
  run: (...actionArguments: Arguments) => void;
  clearFailure: () => void;
}

export interface ActionOptions {
  worksOffline?: boolean;
}

/** The one way to run a user's action: busy state, no double run, offline state and failure. */
export function useAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => unknown,
  { worksOffline = false }: ActionOptions = {},
): Action<Arguments> {
  const isAvailable = useConnection() === 'online' || worksOffline;
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<FailureCode | null>(null);
  // A second tap can arrive before the render that shows `isBusy`.
  const isRunning = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunning.current || !isAvailable) return;
    isRunning.current = true;
    setIsBusy(true);
    setFailure(null);
    try {
      await perform(...actionArguments);
    } catch (error) {
      const code = getFailureCode(error);
      reportUnexpectedError(error);
      setFailure(code);
      // An idle listener does not notice a backend that has stopped answering.
      if (code === 'unreachable') reconnectBackend();
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { run: runAction, clearFailure: () => setFailure(null), isBusy, isAvailable, failure };
}
