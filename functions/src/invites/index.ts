export { acceptInvite } from './acceptInvite';
export { cancelInvite } from './cancelInvite';
export { declineInvite } from './declineInvite';
export { onUserCreate } from './onUserCreate';
export { sendInvite } from './sendInvite';
export { unblockUser } from './unblockUser';
