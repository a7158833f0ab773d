import type { Coordinates, LocationFix } from '@campus/domain';
import type { ComponentType } from 'react';

/** Shown by Android for as long as the location service runs. */
export interface TrackingNotification {
  title: string;
  body: string;
}

export type TrackingTask = (fixes: LocationFix[]) => Promise<void>;

/** Location updates that continue while the screen is locked. */
export interface BackgroundTracking {
  /** Call this at module scope of the entry point. `task` can run with no screen mounted. */
  defineTask(task: TrackingTask): void;
  /** Rejects when the system refuses, which Android does unless the app is visible. */
  startTracking(notification: TrackingNotification): Promise<void>;
  /** Also resolves when tracking is not started. */
  stopTracking(): Promise<void>;
}

/** The map fills its parent. */
export interface RouteMapProps {
  segments: Coordinates[][];
  /** The map marks and follows this position. Without one, it shows the whole route and marks its end. */
  position?: Coordinates;
  /** Pass false inside a scroll view, whose gestures the map would take. */
  isInteractive: boolean;
  /** The points along each edge that other views cover. */
  insets?: { top: number; bottom: number };
}

export interface RunServices {
  backgroundTracking: BackgroundTracking;
  /** Null when the build has no maps key. */
  TiledRouteMap: ComponentType<RouteMapProps> | null;
}
