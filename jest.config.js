const aliases = {
  '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en/index.js',
  '^@Modules/(.*)$': '<rootDir>/modules/$1',
  '^@(Components|Constants|Hooks|Planner|Routes|Screens|Services|Stores|Types|Utils)/(.*)$':
    '<rootDir>/app/$1/$2',
};

const phone = {
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: aliases,
  setupFiles: ['<rootDir>/tests/support/seed.ts'],
};

/** The real screens as one platform, with that platform's own files of every library. */
const screensAs = (platform) => ({
  ...phone,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/screens/*.test.tsx'],
  transform: {
    '\\.(mjs|[jt]sx?)$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom|d3-))',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/screens/support/nativeModules.ts'],
});

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/phone/'],
      transform: { '\\.[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      moduleNameMapper: aliases,
      setupFiles: ['<rootDir>/tests/support/seed.ts'],
    },
    {
      ...phone,
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/phone/**/*.test.ts'],
    },
    screensAs('android'),
    screensAs('ios'),
  ],
};
