export { TermListScreen as default } from '../../../../features/terms/term-list-screen';
