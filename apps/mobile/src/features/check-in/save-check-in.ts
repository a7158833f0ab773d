import { computeDistanceM, type AttendanceSession, type LocationFix } from '@campus/domain';
import type { DeviceServices } from '../../device/device-services';
import { ensureInstallationId } from '../../runtime/installation-id';
import type { UserScope } from '../../runtime/user-scope';
import { CHECK_IN_KIND, insertPendingCheckIn } from '../attendance/check-in-repository';
import { getPendingPhotoPath, type StoredSubmission } from '../attendance/check-in-upload';
import type { CapturedPhoto } from './check-in-flow';

export interface CheckInEvidence {
  session: AttendanceSession;
  fix: LocationFix;
  photo: CapturedPhoto;
  /** The photo's time in campus time, shown until the server reports its own. */
  estimatedTakenAt: string;
}

/** Stores the check-in and its photo on the phone, starts the upload, and resolves to the id without waiting for it. */
export async function saveCheckIn(
  device: DeviceServices,
  scope: UserScope,
  { session, fix, photo, estimatedTakenAt }: CheckInEvidence,
): Promise<string> {
  const id = device.system.createUuid();
  const { timeMs: fixTimeMs, ...position } = fix;
  const submission: StoredSubmission = {
    id,
    sessionId: session.id,
    ...position,
    fixAt: new Date(fixTimeMs).toISOString(),
    takenAt: new Date(photo.takenAtMs).toISOString(),
    installationId: await ensureInstallationId(device),
  };

  await scope.documentFiles.copyFile(photo.uri, getPendingPhotoPath(id));
  await insertPendingCheckIn(scope.database, {
    id,
    sessionId: session.id,
    areaName: session.area.name,
    radiusM: session.area.radiusM,
    distanceM: computeDistanceM(fix, session.area),
    accuracyM: fix.accuracyM,
    takenAt: estimatedTakenAt,
    submissionJson: JSON.stringify(submission),
  });

  void scope.queryClient.invalidateQueries({ queryKey: [CHECK_IN_KIND] });
  void scope.sync.uploadNow();
  return id;
}
