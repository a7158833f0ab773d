import {
  computeSplits,
  createRunTimeline,
  getRunSegments,
  simplifyRoute,
  type Run,
  type RunSegment,
  type RunTotals,
} from '@campus/domain';
import type { LocalDatabase } from '../../database/local-schema';
import { findRecord } from '../../sync/record-repository';
import { listPersonalBests, type PersonalBest } from './personal-bests';
import { MAX_DRAWN_POINT_COUNT } from './route-style';
import { RUN } from './run-record-kinds';
import { findUploadErrorCode } from './run-repository';

export interface RunDetail {
  id: string;
  run: Run;
  drawnSegments: RunSegment[];
  splits: RunTotals[];
  personalBests: PersonalBest[];
  uploadErrorCode: string | null;
}

export async function findRunDetail(database: LocalDatabase, id: string): Promise<RunDetail | null> {
  const run = await findRecord(database, RUN, id);
  if (!run) return null;
  const segments = getRunSegments(run);
  return {
    id,
    run,
    drawnSegments: simplifyRoute(segments, MAX_DRAWN_POINT_COUNT),
    splits: computeSplits(createRunTimeline(segments)),
    personalBests: await listPersonalBests(database, id),
    uploadErrorCode: await findUploadErrorCode(database, id),
  };
}
