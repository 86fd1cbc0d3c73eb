const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testPathIgnorePatterns: ['/node_modules/'],
};

/** Screens and phone-only files, under one of jest-expo's phone presets. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  // Jest cannot run the `import()` that loads the spreadsheet libraries and react-native-share on first use.
  transform: {
    '/(WhenLoaded\\.tsx|export-pictures\\.ts)$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform }, plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts', '<rootDir>/test/phone/window.ts'],
});

module.exports = {
  // Each phone test loads the whole app. A worker left to grow past a gigabyte takes longer to exit than jest waits.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{db,sync,sheet,lib}/**/*.test.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
