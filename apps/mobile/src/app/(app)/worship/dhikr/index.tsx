export { DhikrListScreen as default } from '../../../../features/dhikr/dhikr-list-screen';
