export { EditDhikrScreen as default } from '../../../../features/dhikr/dhikr-form-screen';
