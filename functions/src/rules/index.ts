export { approveProposal } from './approveProposal';
export { rejectProposal } from './rejectProposal';
export { submitProposal } from './submitProposal';
export { withdrawProposal } from './withdrawProposal';
