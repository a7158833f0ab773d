export { CampusLocationScreen as default } from '../../../../features/prayer/campus-location-screen';
