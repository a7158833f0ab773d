export { EditSessionScreen as default } from '../../../../../features/sessions/session-form-screen';
