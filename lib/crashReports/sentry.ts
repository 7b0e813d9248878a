import { init, type ReactNativeOptions } from '@sentry/react-native';

import { scrubEvent } from './scrubEvent';

export { captureException } from '@sentry/react-native';

export function initializeSentry(options: ReactNativeOptions): void {
  init({
    ...options,
    sendDefaultPii: false,
    // beforeSend does not see native crashes, so breadcrumbs must never be recorded.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeSend: scrubEvent,
  });
}
