export { RosterImportScreen as default } from '../../../../features/imports/roster-import-screen';
