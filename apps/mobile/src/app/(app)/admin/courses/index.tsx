export { CourseListScreen as default } from '../../../../features/courses/course-list-screen';
