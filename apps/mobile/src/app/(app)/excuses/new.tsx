export { RequestExcuseScreen as default } from '../../../features/excuses/excuse-form-screens';
