import { purgeAccount } from './purgeAccount';
import { createAuthTrigger } from '../shared/authTrigger';

/** Covers an account that is deleted outside the app, such as in the Firebase console. */
export const onUserDelete = createAuthTrigger().onDelete(({ uid }) => purgeAccount(uid));
