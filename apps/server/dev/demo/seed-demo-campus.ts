import {
  formatInstant,
  getLocalDate,
  getTimeOfDay,
  getWindowPhase,
  HOUR_MS,
  MINUTE_MS,
  type SignUpInput,
} from '@campus/domain';
import * as areaService from '../../src/features/areas/area-service.ts';
import type { Actor } from '../../src/features/auth/auth-repository.ts';
import { hashPassword } from '../../src/features/auth/password-hashing.ts';
import * as sessionService from '../../src/features/sessions/session-service.ts';
import * as userRepository from '../../src/features/users/user-repository.ts';
import type { ServerContext } from '../../src/server-context.ts';
import { DEMO_ADMINISTRATOR, DEMO_LECTURER, DEMO_PASSWORD, DEMO_STUDENTS } from './demo-accounts.ts';
import { ENGINEERING_HALL } from './demo-areas.ts';
import { seedDemoDhikr } from './demo-dhikr.ts';
import { seedDemoMotorcycle } from './demo-motorcycle.ts';
import { seedDemoPrayerSettings } from './demo-prayer-settings.ts';
import { seedDemoRuns } from './demo-runs.ts';
import { seedDemoTerm } from './demo-term.ts';

async function ensureAccount(
  context: ServerContext,
  profile: Omit<SignUpInput, 'password' | 'language'>,
  isAdmin = false,
): Promise<Actor> {
  const user =
    (await userRepository.findUserByEmail(context.database, profile.email)) ??
    (await userRepository.insertUser(context.database, {
      ...profile,
      isAdmin,
      isEmailVerified: true,
      passwordHash: await hashPassword(DEMO_PASSWORD),
      createdAt: new Date(context.clock.getNowMs()),
    }));
  if (!user) throw new Error(`demo account ${profile.email} was created by another process`);
  return { userId: user.id, authSessionId: user.id, isAdmin };
}

async function ensureOpenSession(context: ServerContext, administrator: Actor): Promise<void> {
  const nowMs = context.clock.getNowMs();
  const date = getLocalDate(nowMs, context.campusTimeZone);
  const { items: areas } = await areaService.listAreas(context);
  const area =
    areas.find(({ name, active }) => active && name === ENGINEERING_HALL.name) ??
    (await areaService.createArea(context, ENGINEERING_HALL));
  const { items: sessions } = await sessionService.listStaffSessions(context, administrator, { date });
  if (
    sessions.some(
      (session) =>
        session.areaId === area.id && !session.isCancelled && getWindowPhase(session, nowMs) === 'open',
    )
  )
    return;

  const getTimeWithinToday = (timeMs: number, limit: string): string =>
    getLocalDate(timeMs, context.campusTimeZone) === date
      ? getTimeOfDay(formatInstant(new Date(timeMs), context.campusTimeZone))
      : limit;
  await sessionService.createSession(context, administrator, {
    courseId: null,
    areaId: area.id,
    date,
    startTime: getTimeWithinToday(nowMs - 10 * MINUTE_MS, '00:00'),
    endTime: getTimeWithinToday(nowMs + 3 * HOUR_MS, '23:59'),
  });
}

/** Adds the demo campus to an empty database, and a session that is open now to any database. */
export async function seedDemoCampus(context: ServerContext): Promise<void> {
  const administrator = await ensureAccount(context, DEMO_ADMINISTRATOR, true);
  const lecturer = await ensureAccount(context, DEMO_LECTURER);
  const students = await Promise.all(DEMO_STUDENTS.map((student) => ensureAccount(context, student)));
  const { items: areas } = await areaService.listAreas(context);
  if (areas.length === 0) {
    await seedDemoTerm(context, { administrator, lecturer, students });
    await seedDemoPrayerSettings(context);
    for (const { userId } of students.slice(0, 1)) {
      await seedDemoDhikr(context, userId);
      await seedDemoRuns(context, userId);
      await seedDemoMotorcycle(context, userId);
    }
  }
  await ensureOpenSession(context, administrator);
}
