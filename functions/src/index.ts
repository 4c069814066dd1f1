export { deleteAccountData } from './delete-account-data';
export { iperf } from './iperf';
export { isDeletionFinished } from './is-deletion-finished';
export { probe } from './probe';
export { serveVideoStream } from './serve-video-stream';
