export { NewTermScreen as default } from '../../../../features/terms/term-form-screen';
