export { NewSessionScreen as default } from '../../../../features/sessions/session-form-screen';
