import { NativeModules } from 'react-native';

// Only what needs a phone is replaced. The screens, navigators and pickers are real.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: async () => {} }));
jest.mock('react-native/Libraries/Utilities/BackHandler', () => {
  const handlers = [];
  const addEventListener = (_, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  };
  return { __esModule: true, default: { handlers, addEventListener } };
});
jest.mock('@Services/Clock/clock', () => ({ clock: {} }));
jest.mock('@Stores/planner', () => ({ planner: jest.fn() }));

for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${name}Picker`] = { open: jest.fn(), dismiss: jest.fn(async () => true) };
}

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
