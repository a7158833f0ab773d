import { checkInSchema, type CheckInSubmission } from '@campus/domain';
import { sendAnalyticsEvent } from '../../api/analytics';
import { getImageCachePath } from '../../api/image-cache-path';
import { isFinalRefusal } from '../../api/request-error';
import type { OutboxHandler, SyncContext } from '../../sync/outbox';
import { CHECK_IN_KIND, findCheckIn, storeServerCheckIns } from './check-in-repository';

export type StoredSubmission = Omit<CheckInSubmission, 'sentAt'>;

export function getPendingPhotoPath(checkInId: string): string {
  return `check-ins/${checkInId}.jpg`;
}

async function uploadCheckIn(
  { api, clock, database, documentFiles, cacheFiles }: SyncContext,
  id: string,
  timeoutMs: number,
): Promise<void> {
  const photoPath = getPendingPhotoPath(id);
  const localCheckIn = await findCheckIn(database, id);

  // After a lost response, the history download may already have replaced the pending row.
  if (localCheckIn?.submissionJson) {
    const submission = JSON.parse(localCheckIn.submissionJson) as StoredSubmission;
    const photo = await documentFiles.findFile(photoPath);
    const createForm = (): FormData => {
      const form = new FormData();
      form.append(
        'checkIn',
        JSON.stringify({ ...submission, sentAt: new Date(clock.getNowMs()).toISOString() }),
      );
      if (photo) form.append('photo', photo.blob, photo.name);
      return form;
    };
    const checkIn = await api.requestJson(
      { method: 'POST', path: '/checkins', createForm, timeoutMs },
      checkInSchema,
    );
    // The history then shows the photo without a download, and the server decodes nothing during a burst.
    if (photo) await cacheFiles.copyFile(photo.uri, getImageCachePath(`/checkins/${id}/thumbnail`));
    await storeServerCheckIns(database, [checkIn]);
  }
  await documentFiles.deleteFile(photoPath);
}

export const CHECK_IN_UPLOAD_HANDLER: OutboxHandler = {
  kind: CHECK_IN_KIND,
  maxBatchSize: 1,
  async uploadRecords(context, ids, timeoutMs) {
    try {
      for (const id of ids) await uploadCheckIn(context, id, timeoutMs);
      sendAnalyticsEvent(context.publicApi, { name: 'checkin_submitted' });
    } catch (error) {
      if (isFinalRefusal(error))
        sendAnalyticsEvent(context.publicApi, { name: 'checkin_rejected', reason: error.code });
      throw error;
    }
  },
};
