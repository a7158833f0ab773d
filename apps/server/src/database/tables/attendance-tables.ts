import type { CheckIn, CheckInFlag } from '@campus/domain';
import type { Generated } from 'kysely';

export interface AttendanceTables {
  areas: {
    id: Generated<string>;
    name: string;
    lat: number;
    lng: number;
    radiusM: number;
    active: Generated<boolean>;
  };
  attendanceSessions: {
    id: Generated<string>;
    areaId: string;
    /** A copy of the area's circle, which stops following the area when the session starts. */
    lat: number;
    lng: number;
    radiusM: number;
    date: string;
    startsAt: Date;
    endsAt: Date;
    isCancelled: Generated<boolean>;
    createdBy: string | null;
    courseId: string | null;
    scheduleId: string | null;
    /** The date for which the weekly schedule generated the session. It stays when the session is moved. */
    scheduledDate: string | null;
    /** Set when staff changed the date or hours, after which the weekly schedule's hours no longer apply. */
    isRescheduled: Generated<boolean>;
  };
  checkIns: {
    id: string;
    userId: string;
    sessionId: string;
    installationId: string;
    lat: number;
    lng: number;
    accuracyM: number;
    distanceM: number;
    photoKey: string | null;
    thumbnailKey: string | null;
    photoHash: Buffer;
    takenAt: Date;
    receivedAt: Date;
    /** Excludes `shared_device` and `duplicate_photo`, which depend on other rows and are computed on read. */
    flags: CheckInFlag[];
    status: Generated<CheckIn['status']>;
    rejectReason: string | null;
  };
}
