import type { Clock } from '@campus/domain';
import type { RunServices } from '../../src/device/run-services';
import type { FakeHardware } from './fake-hardware';

export type RunConditions = object;
export const DEFAULT_RUN_CONDITIONS: RunConditions = {};

export type RunHardware = object;
export function createRunHardware(): RunHardware {
  return {};
}

export function createFakeRunServices(_hardware: FakeHardware, _clock: Clock): RunServices {
  return {};
}
