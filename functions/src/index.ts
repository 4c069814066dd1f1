export { deleteAccountData } from './delete-account-data';
export { iperf } from './iperf';
export { probe } from './probe';
export { serveVideoStream } from './serve-video-stream';
