import { randomUUID } from 'node:crypto';
import {
  addDays,
  DAY_MS,
  DEFAULT_MINIMUM_PERCENT,
  getWindowPhase,
  HOUR_MS,
  type AttendanceSession,
  type Course,
} from '@campus/domain';
import { getCampusDate } from '../../src/campus-time.ts';
import * as areaService from '../../src/features/areas/area-service.ts';
import type { Actor } from '../../src/features/auth/auth-repository.ts';
import * as courseService from '../../src/features/courses/course-service.ts';
import * as excuseService from '../../src/features/excuses/excuse-service.ts';
import * as reviewService from '../../src/features/reviews/review-service.ts';
import * as rosterService from '../../src/features/roster/roster-service.ts';
import * as scheduleService from '../../src/features/schedules/schedule-service.ts';
import * as sessionService from '../../src/features/sessions/session-service.ts';
import * as termService from '../../src/features/terms/term-service.ts';
import type { ServerContext } from '../../src/server-context.ts';
import { DEMO_STUDENTS } from './demo-accounts.ts';
import { DEMO_AREAS } from './demo-areas.ts';
import { submitDemoCheckIn } from './demo-check-ins.ts';

const CLASS_GROUP = 'TE-1A';
const ELAPSED_DAY_COUNT = 6 * 7;
const TERM_DAY_COUNT = 16 * 7;

const DEMO_COURSES = [
  {
    code: 'EL101',
    name: 'Digital Electronics',
    areaName: 'Electronics Lab',
    weekday: 1,
    startTime: '13:00',
    endTime: '14:40',
  },
  {
    code: 'MA102',
    name: 'Engineering Mathematics',
    areaName: 'Engineering Hall',
    weekday: 2,
    startTime: '08:00',
    endTime: '09:40',
  },
  {
    code: 'OT110',
    name: 'Motorcycle Electrical Systems Workshop',
    areaName: 'Automotive Workshop',
    weekday: 4,
    startTime: '10:00',
    endTime: '12:30',
  },
  {
    code: 'UM103',
    name: 'Islamic Studies',
    areaName: 'Campus Mosque',
    weekday: 5,
    startTime: '08:00',
    endTime: '09:40',
  },
];

export interface DemoActors {
  administrator: Actor;
  lecturer: Actor;
  students: Actor[];
}

async function setUpTerm(context: ServerContext, { administrator, lecturer }: DemoActors): Promise<Course[]> {
  const startDate = getCampusDate(context);
  const term = await termService.createTerm(context, {
    name: 'Semester 1',
    startDate,
    endDate: addDays(startDate, TERM_DAY_COUNT - 1),
    minimumPercent: DEFAULT_MINIMUM_PERCENT,
    holidays: [addDays(startDate, 25)],
  });
  for (const student of DEMO_STUDENTS) {
    // The last student's account waits for confirmation, because the roster lacks their e-mail.
    const email = student === DEMO_STUDENTS.at(-1) ? null : student.email;
    await rosterService.createEntry(context, { ...student, classGroup: CLASS_GROUP, email });
  }

  const courses: Course[] = [];
  for (const areaInput of DEMO_AREAS) {
    const area = await areaService.createArea(context, areaInput);
    for (const { code, name, areaName, ...schedule } of DEMO_COURSES.filter(
      (course) => course.areaName === area.name,
    )) {
      const course = await courseService.createCourse(context, administrator, {
        termId: term.id,
        code,
        name,
        classGroup: CLASS_GROUP,
        lateAfterMinutes: 15,
      });
      await courseService.addLecturer(context, course.id, lecturer.userId);
      await scheduleService.createSchedule(context, course.id, { ...schedule, areaId: area.id });
      courses.push(course);
    }
  }
  return courses;
}

async function seedMeeting(
  context: ServerContext,
  { lecturer, students }: DemoActors,
  session: AttendanceSession,
  sessionIndex: number,
): Promise<void> {
  for (const [studentIndex, { userId }] of students.slice(0, -1).entries()) {
    // A deterministic spread of 17 cases, of which most are ordinary check-ins.
    const caseNumber = ((studentIndex + 3) * (sessionIndex + 2) + studentIndex) % 17;
    if (caseNumber === 0) continue;
    if (caseNumber === 1) {
      const request = {
        requestId: randomUUID(),
        kind: 'sick' as const,
        note: 'I had a fever and went to the clinic.',
        sessionId: session.id,
        startDate: session.date,
        endDate: session.date,
      };
      await excuseService.requestExcuse(context, userId, request, undefined);
      continue;
    }
    const uploadDelayMs = caseNumber === 3 ? 3 * HOUR_MS : 0;
    const { id } = await submitDemoCheckIn(context, {
      session,
      userId,
      studentIndex,
      minutesAfterStart: caseNumber + 1,
      uploadDelayMs,
    });
    if (caseNumber === 2)
      await reviewService.rejectCheckIn(context, lecturer, id, 'Your face is not visible in the photo.');
  }
}

/** Adds a term that began six weeks ago, with its check-ins and excuses so far. */
export async function seedDemoTerm(context: ServerContext, actors: DemoActors): Promise<void> {
  const nowMs = context.clock.getNowMs();
  const courses = await setUpTerm(
    { ...context, clock: { getNowMs: () => nowMs - ELAPSED_DAY_COUNT * DAY_MS } },
    actors,
  );

  const pages = await Promise.all(
    courses.map(({ id }) => sessionService.listStaffSessions(context, actors.lecturer, { courseId: id })),
  );
  const heldSessions = pages
    .flatMap((page) => page.items)
    .filter((session) => getWindowPhase(session, nowMs) === 'closed');
  for (const [index, session] of heldSessions.entries()) await seedMeeting(context, actors, session, index);

  const lastWeek = addDays(getCampusDate(context), -7);
  const { items: excuses } = await excuseService.listManagedExcuses(context, actors.lecturer, {
    state: 'pending',
  });
  for (const { id } of excuses.filter((excuse) => excuse.endDate < lastWeek)) {
    await excuseService.decideExcuse(context, actors.lecturer, id, { status: 'approved' });
  }
}
