import {
  createPageSchema,
  studentAttendanceSchema,
  studentCourseSchema,
  type StudentAttendance,
  type StudentCourse,
} from '@campus/domain';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { usePagedApiQuery } from '../../api/use-api-query';
import { useCachedApiQuery, type CachedQuery } from '../../api/use-cached-api-query';
import { TERM_RECORDS_RESOURCE, useStaffPrefix } from '../admin/staff-api';
import { LIVE_REFETCH_INTERVAL_MS } from '../sessions/staff-session-queries';

const ATTENDANCE_QUERY = { resource: TERM_RECORDS_RESOURCE, schema: studentAttendanceSchema };

export function useOwnCourses(): CachedQuery<StudentCourse[]> {
  const query = useCachedApiQuery({
    resource: TERM_RECORDS_RESOURCE,
    path: '/courses',
    schema: createPageSchema(studentCourseSchema),
  });
  return { ...query, data: query.data?.items };
}

export function useCourseAttendance(courseId: string): UseInfiniteQueryResult<StudentAttendance[]> {
  return usePagedApiQuery({
    ...ATTENDANCE_QUERY,
    path: `${useStaffPrefix()}/courses/${courseId}/attendance`,
  });
}

export function useSessionAttendance(sessionId: string): UseInfiniteQueryResult<StudentAttendance[]> {
  return usePagedApiQuery({
    ...ATTENDANCE_QUERY,
    path: `${useStaffPrefix()}/sessions/${sessionId}/attendance`,
    refetchIntervalMs: LIVE_REFETCH_INTERVAL_MS,
  });
}
