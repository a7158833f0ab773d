export { VerifyEmailScreen as default } from '../../../features/credentials/verify-email-screen';
