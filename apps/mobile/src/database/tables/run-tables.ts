import type { Generated } from 'kysely';

export interface RunTables {
  /** The kept points of the run in progress, in the order of their ids. */
  activeRunPoints: {
    id: Generated<number>;
    lat: number;
    lng: number;
    t: number;
    acc: number;
    isSegmentStart: number;
  };
  /** Derived from the run records, so that the history reads no points. */
  runSummaries: {
    id: string;
    startedAtMs: number;
    distanceM: number;
    movingSeconds: number;
    /** Null when the run is shorter. */
    fastestOneKmSeconds: number | null;
    fastestFiveKmSeconds: number | null;
    /** SVG path data of the route's shape. */
    thumbnailPath: string;
  };
}
