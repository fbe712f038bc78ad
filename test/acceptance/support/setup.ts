import { afterEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

configure({ asyncUtilTimeout: 20_000 });

afterEach(() => {
  jest.useRealTimers();
});
