export interface AttendanceTables {
  checkIns: {
    id: string;
    sessionId: string;
    areaName: string;
    radiusM: number;
    distanceM: number;
    accuracyM: number;
    /** Server time with the campus's UTC offset. */
    takenAt: string;
    takenAtMs: number;
    status: 'pending_upload' | 'accepted' | 'rejected';
    rejectReason: string | null;
    /** The JSON part of the upload, without `sentAt`. Null once the server has the check-in. */
    submissionJson: string | null;
  };
}
