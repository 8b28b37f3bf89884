const aliases = {
  '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en/index.js',
  '^@Modules/(.*)$': '<rootDir>/modules/$1',
  '^@(Components|Constants|Hooks|Planner|Routes|Screens|Services|Stores|Types|Utils)/(.*)$':
    '<rootDir>/app/$1/$2',
};

const TRANSFORMER = '<rootDir>/tests/support/transformer.js';

/** Looking up a global is slow in Jest's sandbox. So `Date` is real even under fake timers. */
const HOT_GLOBALS =
  'Array Boolean Date Infinity JSON Map Math Number Object Promise Set String Symbol'.split(' ');

const phone = (platform) => ({
  moduleNameMapper: aliases,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.(mjs|[jt]sx?)$': [TRANSFORMER, { platform }] },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom|d3-))',
  ],
});

/** The real screens as one platform, with that platform's own files of every library. */
const screensAs = (platform) => ({
  ...phone(platform),
  displayName: platform,
  testMatch: ['<rootDir>/tests/phone/screens/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/screens/support/nativeModules.ts'],
});

module.exports = {
  // The parent process only waits, so it needs no core of its own.
  maxWorkers: '100%',
  // Only a hang reaches it, however slow the machine is and however many `RUNS` are asked for.
  testTimeout: 600_000 + Number(process.env.RUNS ?? 0) * 2000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/phone/'],
      transform: { '\\.ts$': TRANSFORMER },
      moduleNameMapper: aliases,
      setupFiles: ['<rootDir>/tests/support/seed.ts'],
      sandboxInjectedGlobals: HOT_GLOBALS,
    },
    {
      ...phone('ios'),
      displayName: 'phone',
      testMatch: ['<rootDir>/tests/phone/**/*.test.ts'],
    },
    screensAs('android'),
    screensAs('ios'),
  ],
};
