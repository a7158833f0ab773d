export { EditCourseScreen as default } from '../../../../../features/courses/course-form-screen';
