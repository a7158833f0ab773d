import type { RunServices } from '../src/device/run-services';

export function createRunServices(): RunServices {
  return {};
}
