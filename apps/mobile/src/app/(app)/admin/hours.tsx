export { HoursChangeScreen as default } from '../../../features/schedules/hours-change-screen';
