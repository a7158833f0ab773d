export { ChangePasswordScreen as default } from '../../../features/credentials/change-password-screen';
