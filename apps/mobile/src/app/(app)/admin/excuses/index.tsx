export { StaffExcusesScreen as default } from '../../../../features/excuses/staff-excuses-screen';
