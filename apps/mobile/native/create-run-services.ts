import type { RunServices } from '../src/device/run-services';
import { createBackgroundTrackingAdapter } from './background-tracking-adapter';
import { isMapAvailable } from './map-availability';
import { NativeRouteMap } from './route-map';

export function createRunServices(): RunServices {
  return {
    backgroundTracking: createBackgroundTrackingAdapter(),
    TiledRouteMap: isMapAvailable() ? NativeRouteMap : null,
  };
}
