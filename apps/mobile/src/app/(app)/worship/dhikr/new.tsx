export { NewDhikrScreen as default } from '../../../../features/dhikr/dhikr-form-screen';
