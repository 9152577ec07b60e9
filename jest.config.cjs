const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
  testEnvironment: '<rootDir>/tests/screens/support/environment.cjs',
  setupFilesAfterEnv: ['<rootDir>/tests/screens/support/setup.js'],
  modulePathIgnorePatterns: ['<rootDir>/.cache/(?!bundled)'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        plugins: [require.resolve('./tests/screens/support/import-meta-dirname.cjs')],
      },
    ],
  },
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120000 };
