export { ResetPasswordScreen as default } from '../features/credentials/reset-password-screen';
