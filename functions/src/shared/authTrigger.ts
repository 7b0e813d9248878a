import { FUNCTIONS_REGION } from '@/domain/shared/callable';
import { region, type auth } from 'firebase-functions/v1';

import { MAX_INSTANCES } from './globalOptions';

/** Auth triggers use the v1 API, which ignores the global options. A handler may run twice. */
export function createAuthTrigger(): auth.UserBuilder {
  return region(FUNCTIONS_REGION)
    .runWith({ maxInstances: MAX_INSTANCES, failurePolicy: true })
    .auth.user();
}
