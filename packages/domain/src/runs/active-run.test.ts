import { expect, test } from 'vitest';
import { buildLine, buildPoint, START_MS } from '../../test/run-factories.ts';
import {
  createActiveRun,
  extendActiveRun,
  finishActiveRun,
  getMovingSeconds,
  isShortRun,
  isSignalLost,
  pauseActiveRun,
  resumeActiveRun,
} from './active-run.ts';

const STARTED_RUN = createActiveRun('run-id', START_MS);

test('excludes a pause of 300 s from the moving time', () => {
  const { run: pausedRun } = pauseActiveRun(STARTED_RUN, START_MS + 1_800_000);

  const resumedRun = resumeActiveRun(pausedRun, START_MS + 2_100_000);

  expect(getMovingSeconds(resumedRun, START_MS + 2_110_000)).toBe(1810);
});

test('discards a cached fix from before the start', () => {
  const points = [buildPoint(800, -600), ...buildLine(0, 60)];

  const { run } = extendActiveRun(STARTED_RUN, points, START_MS + 20_000);

  expect(run.distanceM).toBeCloseTo(60);
});

test('omits a distant first fix from the finished route', () => {
  const points = [buildPoint(5000, 0), ...buildLine(0, 60, { startSeconds: 2 })];
  const { run, keptPoints } = extendActiveRun(STARTED_RUN, points, START_MS + 22_000);

  const finishedRun = finishActiveRun(pauseActiveRun(run, START_MS + 22_000).run, keptPoints);

  expect(finishedRun.points[0]).toEqual(buildPoint(12, 6));
});

test('ends no earlier than it started when the clock is set back', () => {
  const { run } = pauseActiveRun(STARTED_RUN, START_MS - 60_000);

  expect(finishActiveRun(run, [])).toMatchObject({
    endedAt: new Date(START_MS).toISOString(),
    movingSeconds: 0,
  });
});

test.each([
  [15, false],
  [16, true],
])('%d s after the last accurate fix, isSignalLost is %s', (seconds, expected) => {
  const nowMs = START_MS + seconds * 1000;
  const { run } = extendActiveRun(STARTED_RUN, [buildPoint(0, 0), buildPoint(30, 10, { acc: 80 })], nowMs);

  expect(isSignalLost(run, nowMs)).toBe(expected);
});

test.each([
  [29, 100, true],
  [100, 9.9, true],
  [30, 10, false],
])('for %d s and %d m, isShortRun is %s', (seconds, distanceM, expected) => {
  const { run } = pauseActiveRun({ ...STARTED_RUN, distanceM }, START_MS + seconds * 1000);

  expect(isShortRun(run)).toBe(expected);
});
