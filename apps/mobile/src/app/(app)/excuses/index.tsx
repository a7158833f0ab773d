export { OwnExcusesScreen as default } from '../../../features/excuses/own-excuses-screen';
