import { AppState } from 'react-native';

import { writeEntry } from './entries';

/** Long enough for the change to be painted before its value is serialized. */
const WRITE_DELAY_MS = 40;

const pendingWrites = new Map<string, () => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

export function flushWrites(): void {
  clearTimeout(timer);
  timer = undefined;
  pendingWrites.forEach((write) => write());
  pendingWrites.clear();
}

/** Writes shortly after the call. A later value for the same `key` replaces an unwritten one. */
export function scheduleWrite(
  key: string,
  value: unknown,
  onResult: (isSaved: boolean) => void,
): void {
  pendingWrites.set(key, () => {
    writeEntry(key, value).then(
      () => onResult(true),
      () => onResult(false),
    );
  });
  timer ??= setTimeout(flushWrites, WRITE_DELAY_MS);
}

// The timer may never fire once the app leaves the foreground or the page unloads.
AppState.addEventListener('change', flushWrites);
