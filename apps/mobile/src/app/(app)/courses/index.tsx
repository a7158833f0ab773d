export { OwnCoursesScreen as default } from '../../../features/outcomes/own-courses-screen';
