export { deleteAccountData } from './delete-account-data';
export { iperf } from './iperf';
