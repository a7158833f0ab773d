export { ResistorScreen as default } from '../../../features/resistor/resistor-screen';
