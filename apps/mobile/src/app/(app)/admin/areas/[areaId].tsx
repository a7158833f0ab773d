export { EditAreaScreen as default } from '../../../../features/areas/area-form-screen';
