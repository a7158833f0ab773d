import {
  compareServiceNotes,
  computeServiceSchedule,
  CURRENT_ODOMETER_ID,
  findHighestReading,
  getLocalDate,
  MINUTE_MS,
  type OdometerReading,
  type ServiceNote,
  type ServiceSchedule,
  type TopicId,
} from '@campus/domain';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '../../device/device-context';
import { useNowMs } from '../../device/use-now';
import { useUserScope } from '../../runtime/runtime-context';
import { findRecord, listRecords } from '../../sync/record-repository';
import type { QueryState } from '../../ui/query-content';
import { ODOMETER_READING, SERVICE_NOTE } from './motorcycle-record-kinds';

export interface StoredServiceNote extends ServiceNote {
  id: string;
}

export interface ServiceLog {
  /** The notes of all topics, latest first. */
  notes: StoredServiceNote[];
  /** The highest of the entered reading and the notes' readings. */
  odometer: OdometerReading | null;
  getSchedule: (topicId: TopicId) => ServiceSchedule | null;
}

function createServiceLog(
  notes: StoredServiceNote[],
  enteredReading: OdometerReading | null,
  today: string,
): ServiceLog {
  const odometer = findHighestReading(enteredReading ? [enteredReading, ...notes] : notes);
  return {
    notes,
    odometer,
    getSchedule: (topicId) => computeServiceSchedule(topicId, { notes, odometer }, today),
  };
}

export function useServiceLog(): QueryState<ServiceLog> {
  const { database } = useUserScope();
  const today = getLocalDate(useNowMs(MINUTE_MS));
  const notesQuery = useQuery({
    queryKey: [SERVICE_NOTE.name],
    async queryFn() {
      const records = await listRecords(database, SERVICE_NOTE);
      return records.map(({ id, data }) => ({ ...data, id })).sort(compareServiceNotes);
    },
  });
  const readingQuery = useQuery({
    queryKey: [ODOMETER_READING.name],
    queryFn: () => findRecord(database, ODOMETER_READING, CURRENT_ODOMETER_ID),
  });
  return {
    data:
      notesQuery.data && readingQuery.data !== undefined
        ? createServiceLog(notesQuery.data, readingQuery.data, today)
        : undefined,
    error: notesQuery.error ?? readingQuery.error,
    refetch: () => Promise.all([notesQuery.refetch(), readingQuery.refetch()]),
  };
}

/** Creates a note when `noteId` is undefined. Its id is generated once, so a repeated save adds no duplicate. */
export function useSaveServiceNote(noteId: string | undefined): UseMutationResult<void, Error, ServiceNote> {
  const { records } = useUserScope();
  const { system } = useDevice();
  const [recordId] = useState(() => noteId ?? system.createUuid());
  return useMutation({ mutationFn: (note) => records.saveRecord(SERVICE_NOTE, recordId, note) });
}

export function useDeleteServiceNote(noteId: string): UseMutationResult<void, Error, void> {
  const { records } = useUserScope();
  return useMutation({ mutationFn: () => records.deleteRecord(SERVICE_NOTE, noteId) });
}

export function useSaveOdometer(): UseMutationResult<void, Error, { odometerKm: number }> {
  const { records } = useUserScope();
  const { clock } = useDevice();
  return useMutation({
    mutationFn: ({ odometerKm }) =>
      records.saveRecord(ODOMETER_READING, CURRENT_ODOMETER_ID, {
        odometerKm,
        date: getLocalDate(clock.getNowMs()),
      }),
  });
}
