export { MotorcycleScreen as default } from '../../../../features/motorcycle/motorcycle-screen';
