export { TimetableScreen as default } from '../../features/attendance/timetable-screen';
