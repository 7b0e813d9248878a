export { onUserUpdate } from './onUserUpdate';
export { unlinkCouple } from './unlinkCouple';
