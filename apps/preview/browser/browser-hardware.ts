import {
  createFakeHardware,
  type FakeConditions,
  type FakeHardware,
} from '@campus/mobile/test/fakes/fake-hardware';

const STORAGE_KEY = 'conditions';

function readConditions(): Partial<FakeConditions> {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<FakeConditions>;
}

/** Keeps the conditions in localStorage, which carries them across a reload and between the control panel and its iframe. */
export function createBrowserHardware(): FakeHardware {
  const hardware = createFakeHardware(readConditions());
  hardware.conditions.subscribe((conditions) =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(conditions)),
  );
  window.addEventListener('storage', ({ key }) => {
    if (key === STORAGE_KEY) hardware.conditions.setState(readConditions());
  });
  return hardware;
}
