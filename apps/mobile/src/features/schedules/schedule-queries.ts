import {
  hoursChangeResultSchema,
  timeSlotSchema,
  weeklyScheduleSchema,
  type HoursChange,
  type HoursChangeResult,
  type ScheduleInput,
  type TimeSlot,
  type WeeklySchedule,
} from '@campus/domain';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import { usePagedApiQuery } from '../../api/use-api-query';
import {
  TERM_RECORDS_RESOURCE,
  useStaffPrefix,
  useTermRecordDeletion,
  useTermRecordMutation,
} from '../admin/staff-api';

export function useSchedules(courseId: string): UseInfiniteQueryResult<WeeklySchedule[]> {
  return usePagedApiQuery({
    resource: TERM_RECORDS_RESOURCE,
    path: `${useStaffPrefix()}/courses/${courseId}/schedules`,
    schema: weeklyScheduleSchema,
  });
}

export function useSaveSchedule(
  courseId: string,
  scheduleId: string | undefined,
): UseMutationResult<void, Error, ScheduleInput> {
  return useTermRecordMutation((api, body) =>
    api.requestNoContent(
      scheduleId
        ? { method: 'PUT', path: `/admin/schedules/${scheduleId}`, body }
        : { method: 'POST', path: `/admin/courses/${courseId}/schedules`, body },
    ),
  );
}

export function useDeleteSchedule(scheduleId: string): UseMutationResult<void, Error, void> {
  return useTermRecordDeletion(`/admin/schedules/${scheduleId}`);
}

export function useTimeSlots(courseId: string | undefined): UseInfiniteQueryResult<TimeSlot[]> {
  return usePagedApiQuery({
    resource: TERM_RECORDS_RESOURCE,
    path: `${useStaffPrefix()}/time-slots`,
    query: { courseId },
    schema: timeSlotSchema,
  });
}

export function useChangeHours(): UseMutationResult<HoursChangeResult, Error, HoursChange> {
  const path = `${useStaffPrefix()}/hours-changes`;
  return useTermRecordMutation((api, body) =>
    api.requestJson({ method: 'POST', path, body }, hoursChangeResultSchema),
  );
}
