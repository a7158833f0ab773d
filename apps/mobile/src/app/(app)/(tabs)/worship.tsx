export { WorshipScreen as default } from '../../../features/worship/worship-screen';
