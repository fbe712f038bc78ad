import { afterEach, beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);
// The picker is native; as a host component, it takes events from a test.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

// Loaded without Node's Buffer, as on a phone. With it, the library takes Expo's UTF-8-only TextDecoder for Node's.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer: nodeBuffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer: nodeBuffer });
  return library;
});

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

// React captures a stack for every element, and Jest's default of 100 frames makes that slow.
Error.stackTraceLimit = 4;

configure({ asyncUtilTimeout: 20_000 });

// The database and timers are real, so state also changes outside `act`, as it does on a phone.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(() => {
  jest.useRealTimers();
});
