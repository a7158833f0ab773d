export { ConfirmLinksScreen as default } from '../../../../features/roster-links/confirm-links-screen';
