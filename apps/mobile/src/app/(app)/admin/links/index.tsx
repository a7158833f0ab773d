export { LinkClassesScreen as default } from '../../../../features/roster-links/link-classes-screen';
