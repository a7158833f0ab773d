export { ChosenLocationScreen as default } from '../../../features/prayer/chosen-location-screen';
