import { randomUUID } from 'node:crypto';
import { MINUTE_MS, offsetCoordinates, type AttendanceSession, type CheckIn } from '@campus/domain';
import sharp from 'sharp';
import { submitCheckIn } from '../../src/features/check-ins/check-in-service.ts';
import type { ServerContext } from '../../src/server-context.ts';
import { createPortraitSvg } from './portrait-svg.ts';

interface DemoCheckIn {
  session: AttendanceSession;
  userId: string;
  /** Selects the portrait and the position in the area. */
  studentIndex: number;
  minutesAfterStart: number;
  uploadDelayMs?: number;
  installationId?: string;
}

/** The EXIF description makes each photo's bytes unique, which avoids the `duplicate_photo` flag. */
export function createPortraitJpeg(index: number): Promise<Buffer<ArrayBuffer>> {
  return sharp(Buffer.from(createPortraitSvg(index)))
    .withExif({ IFD0: { ImageDescription: randomUUID() } })
    .jpeg()
    .toBuffer();
}

export async function submitDemoCheckIn(context: ServerContext, checkIn: DemoCheckIn): Promise<CheckIn> {
  const {
    session,
    userId,
    studentIndex,
    minutesAfterStart,
    uploadDelayMs = 0,
    installationId = userId,
  } = checkIn;
  const takenAtMs = Date.parse(session.startsAt) + minutesAfterStart * MINUTE_MS;
  const takenAt = new Date(takenAtMs).toISOString();
  const receivedAtMs = takenAtMs + uploadDelayMs;
  const submission = {
    id: randomUUID(),
    sessionId: session.id,
    ...offsetCoordinates(session.area, 8 + ((studentIndex * 17 + minutesAfterStart) % 45), studentIndex * 50),
    accuracyM: 6 + (studentIndex % 4) * 4,
    isMocked: false,
    fixAt: takenAt,
    takenAt,
    sentAt: new Date(receivedAtMs).toISOString(),
    installationId,
  };
  return submitCheckIn(context, userId, {
    submission,
    photo: await createPortraitJpeg(studentIndex),
    receivedAtMs,
  });
}
