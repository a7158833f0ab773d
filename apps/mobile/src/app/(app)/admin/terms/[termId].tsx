export { EditTermScreen as default } from '../../../../features/terms/term-form-screen';
