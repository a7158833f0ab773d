export { TimetableImportScreen as default } from '../../../../features/imports/timetable-import-screen';
