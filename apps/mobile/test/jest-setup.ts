import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Measured in fake time, so a longer timeout does not slow a passing test.
configure({ asyncUtilTimeout: 5000 });
afterEach(() => jest.clearAllTimers());
