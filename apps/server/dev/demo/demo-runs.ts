import { randomUUID } from 'node:crypto';
import {
  addDays,
  createActiveRun,
  extendActiveRun,
  finishActiveRun,
  getLocalDate,
  KILOMETER_M,
  offsetCoordinates,
  pauseActiveRun,
  resolveLocalTime,
  RUN_KIND,
  SECOND_MS,
  type Run,
  type RunPoint,
} from '@campus/domain';
import type { ServerContext } from '../../src/server-context.ts';
import { ENGINEERING_HALL } from './demo-areas.ts';
import { saveDemoRecords } from './demo-records.ts';

const STEP_M = 10;
const PACE_VARIATION = 0.07;
const BEARINGS_DEGREES: Record<string, number> = {
  N: 0,
  NE: 45,
  E: 90,
  SE: 135,
  S: 180,
  SW: 225,
  W: 270,
  NW: 315,
};

// Each leg is a compass direction and a length in metres.
const CAMPUS_LOOP = 'W:300 N:400 NE:420 E:300 S:200 E:200 S:300 SW:280 W:280';
const PARK_LOOP = 'S:300 SE:420 E:500 N:400 E:300 N:600 NW:570 W:400 S:300 W:500 S:500 E:260';
const RIVER_ROUTE = 'E:400 NE:570 N:500 E:500 NE:420 N:600 W:400 NW:280 W:500';
const CITY_LOOP = 'W:800 NW:710 N:900 E:600 N:500 NE:570 E:900 S:700 SE:710 S:800 W:700 S:300 W:380';

const DEMO_RUNS = [
  { daysAgo: 1, time: '06:05', route: PARK_LOOP, paceSecondsPerKm: 338 },
  { daysAgo: 3, time: '16:40', route: CAMPUS_LOOP, paceSecondsPerKm: 352 },
  { daysAgo: 6, time: '05:50', route: RIVER_ROUTE, paceSecondsPerKm: 361 },
  { daysAgo: 9, time: '06:15', route: CITY_LOOP, paceSecondsPerKm: 384 },
  { daysAgo: 16, time: '16:55', route: PARK_LOOP, paceSecondsPerKm: 366 },
  { daysAgo: 19, time: '06:00', route: RIVER_ROUTE, paceSecondsPerKm: 372 },
  { daysAgo: 25, time: '19:30', route: PARK_LOOP, paceSecondsPerKm: 391 },
  { daysAgo: 32, time: '06:20', route: CAMPUS_LOOP, paceSecondsPerKm: 402 },
];

function listStepBearings(route: string): number[] {
  return route.split(' ').flatMap((leg) => {
    const [direction = '', lengthM] = leg.split(':');
    return Array.from({ length: Number(lengthM) / STEP_M }, () => BEARINGS_DEGREES[direction] ?? 0);
  });
}

function createDemoRun(startedAtMs: number, route: string, paceSecondsPerKm: number): Run {
  const meanStepMs = (paceSecondsPerKm * SECOND_MS * STEP_M) / KILOMETER_M;
  let point: RunPoint = { lat: ENGINEERING_HALL.lat, lng: ENGINEERING_HALL.lng, t: startedAtMs, acc: 5 };
  const points = [point];
  for (const [index, bearingDegrees] of listStepBearings(route).entries()) {
    const stepMs = Math.round(meanStepMs * (1 + PACE_VARIATION * Math.sin(index / 60)));
    point = { ...point, ...offsetCoordinates(point, STEP_M, bearingDegrees), t: point.t + stepMs };
    points.push(point);
  }

  const recorded = extendActiveRun(createActiveRun(randomUUID(), startedAtMs), points, point.t);
  const paused = pauseActiveRun(recorded.run, point.t);
  return finishActiveRun(paused.run, [...recorded.keptPoints, ...paused.keptPoints]);
}

export async function seedDemoRuns(context: ServerContext, userId: string): Promise<void> {
  const today = getLocalDate(context.clock.getNowMs(), context.campusTimeZone);
  const records = DEMO_RUNS.map(({ daysAgo, time, route, paceSecondsPerKm }) => {
    const startedAt = resolveLocalTime(addDays(today, -daysAgo), time, context.campusTimeZone);
    return { id: randomUUID(), data: createDemoRun(startedAt.getTime(), route, paceSecondsPerKm) };
  });
  await saveDemoRecords(context, userId, RUN_KIND, records);
}
