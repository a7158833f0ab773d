import type {
  CourseInput,
  Decision,
  Excuse,
  ExcuseRequest,
  RosterEntryInput,
  ScheduleInput,
  TermInput,
} from '@campus/domain';
import type { Generated } from 'kysely';

interface GeneratedId {
  id: Generated<string>;
}

export interface TermTables {
  terms: GeneratedId & TermInput;
  rosterEntries: GeneratedId & RosterEntryInput & { userId: string | null };
  courses: GeneratedId & CourseInput;
  courseLecturers: { courseId: string; userId: string };
  enrollments: {
    courseId: string;
    rosterEntryId: string;
    /** A datemultirange: the dates on which the student is enrolled. */
    dates: string;
    /** Set when staff added or removed the student, after which their class group has no effect. */
    isIndividual: boolean;
  };
  weeklySchedules: GeneratedId & ScheduleInput & { courseId: string };
  excuses: GeneratedId &
    ExcuseRequest & {
      rosterEntryId: string;
      /** The account that was linked to the roster entry when the excuse was created. */
      userId: string | null;
      courseId: string;
      imageKey: string | null;
      status: Excuse['status'];
      createdAt: Date;
    };
  decisions: {
    id: Generated<number>;
    checkInId: string | null;
    excuseId: string | null;
    action: Decision['action'];
    decidedBy: string | null;
    decidedAt: Date;
  };
}
