export { deleteAccount, onUserDelete } from './deleteAccount';
export { getPrivateRecords } from './getPrivateRecords';
