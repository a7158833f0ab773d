import { courseSchema, type Course, type CourseInput, type EnrollmentChange } from '@campus/domain';
import type { UseInfiniteQueryResult, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { createSaveRequest } from '../../api/save-request';
import { useApiQuery, usePagedApiQuery } from '../../api/use-api-query';
import {
  TERM_RECORDS_RESOURCE,
  useStaffPrefix,
  useTermRecordDeletion,
  useTermRecordMutation,
} from '../admin/staff-api';

const COURSE_QUERY = { resource: TERM_RECORDS_RESOURCE, schema: courseSchema };

export function useCourses(search: string): UseInfiniteQueryResult<Course[]> {
  return usePagedApiQuery({ ...COURSE_QUERY, path: `${useStaffPrefix()}/courses`, query: { search } });
}

export function useCourse(courseId: string): UseQueryResult<Course> {
  return useApiQuery({ ...COURSE_QUERY, path: `${useStaffPrefix()}/courses/${courseId}` });
}

export function useSaveCourse(courseId: string | undefined): UseMutationResult<Course, Error, CourseInput> {
  return useTermRecordMutation((api, body) =>
    api.requestJson(createSaveRequest('/admin/courses', courseId, body), courseSchema),
  );
}

export function useDeleteCourse(courseId: string): UseMutationResult<void, Error, void> {
  return useTermRecordDeletion(`/admin/courses/${courseId}`);
}

/** The mutation's input is the lecturer's user id. */
export function useSetLecturer(
  courseId: string,
  isLecturer: boolean,
): UseMutationResult<void, Error, string> {
  return useTermRecordMutation((api, userId) =>
    api.requestNoContent({
      method: isLecturer ? 'PUT' : 'DELETE',
      path: `/admin/courses/${courseId}/lecturers/${userId}`,
    }),
  );
}

export function useChangeEnrollment(courseId: string): UseMutationResult<void, Error, EnrollmentChange> {
  return useTermRecordMutation((api, body) =>
    api.requestNoContent({ method: 'POST', path: `/admin/courses/${courseId}/enrollments`, body }),
  );
}
