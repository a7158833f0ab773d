export { RecordExcuseScreen as default } from '../../../../features/excuses/excuse-form-screens';
