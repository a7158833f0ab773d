import type { ExcuseKind } from '@campus/domain';
import { router } from 'expo-router';

/** Without `sessionId` and `date`, the form asks for a date range. `subject` is the course's or the student's name. */
export type ExcuseParams = { sessionId?: string; date?: string; subject?: string; kind?: ExcuseKind };

export function openExcuseRequest(params: ExcuseParams = {}): void {
  router.navigate({ pathname: '/excuses/new', params });
}

export function openExcuseRecording(params: ExcuseParams & { rosterEntryId: string }): void {
  router.navigate({ pathname: '/admin/excuses/new', params });
}
