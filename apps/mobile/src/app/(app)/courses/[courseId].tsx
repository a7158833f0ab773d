export { OwnCourseScreen as default } from '../../../features/outcomes/own-course-screen';
