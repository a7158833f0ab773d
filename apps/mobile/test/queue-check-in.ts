import { saveCheckIn } from '../src/features/check-in/save-check-in';

/** Saves a check-in at the centre of the session's area on a test phone, and waits for its first upload attempt. */
export async function queueCheckIn({ device, scope }, session) {
  const nowMs = device.clock.getNowMs();
  const id = await saveCheckIn(
    device,
    { ...scope, sync: { uploadNow: async () => undefined } },
    {
      session,
      fix: { lat: session.area.lat, lng: session.area.lng, accuracyM: 10, isMocked: false, timeMs: nowMs },
      photo: { uri: 'file:///photo.jpg', takenAtMs: nowMs },
      estimatedTakenAt: new Date(nowMs).toISOString(),
    },
  );
  await scope.sync.uploadNow();
  return id;
}
