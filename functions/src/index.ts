export { deleteAccountData } from './delete-account-data';
