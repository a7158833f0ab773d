export { NewAreaScreen as default } from '../../../../features/areas/area-form-screen';
