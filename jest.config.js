const aliases = {
  '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en/index.js',
  '^@Modules/(.*)$': '<rootDir>/modules/$1',
  '^@(Components|Constants|Hooks|Planner|Routes|Screens|Services|Stores|Types|Utils)/(.*)$':
    '<rootDir>/app/$1/$2',
};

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
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/phone/**/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver.js',
      moduleNameMapper: aliases,
      setupFiles: ['<rootDir>/tests/support/seed.ts'],
    },
  ],
};
