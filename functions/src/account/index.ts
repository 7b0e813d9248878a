export { deleteAccount } from './deleteAccount';
export { onUserDelete } from './onUserDelete';
export { getPrivateRecords } from './getPrivateRecords';
