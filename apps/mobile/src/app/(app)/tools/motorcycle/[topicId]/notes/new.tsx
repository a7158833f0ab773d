export { NewServiceNoteScreen as default } from '../../../../../../features/motorcycle/service-note-form-screen';
