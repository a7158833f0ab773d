export { NewCourseScreen as default } from '../../../../features/courses/course-form-screen';
