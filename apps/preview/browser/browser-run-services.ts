import type { RunServices } from '@campus/mobile/src/device/run-services';
import { BrowserRouteMap } from './route-map';

/** Replaces those of the fake run services that the browser can draw. */
export const BROWSER_RUN_SERVICES: Partial<RunServices> = { TiledRouteMap: BrowserRouteMap };
