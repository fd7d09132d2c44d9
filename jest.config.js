const SERVER_TEST_DIRECTORIES = '{contracts,server,dev/crm,dev/prerequisites}';

// Dates in tests must not depend on the computer's time zone, and this one is far from UTC.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  testTimeout: 60_000,
  // Server tests wait for I/O, so there is one more worker than cores. Each opens up to 21
  // connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(4, require('node:os').availableParallelism() + 1),
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
      testEnvironment: './dev/testing/sqliteEnvironment.cjs',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./dev/testing/setUpAppTests.ts'],
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native[^/]*|@react-navigation|uuid)/)',
      ],
    },
    {
      displayName: 'server',
      testMatch: [`<rootDir>/${SERVER_TEST_DIRECTORIES}/**/*.test.ts`],
      testEnvironment: 'node',
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      // These packages ship only ES modules.
      transformIgnorePatterns: [
        'node_modules/(?!(uuid|openid-client|oauth4webapi|jose|request-filtering-agent)/)',
      ],
    },
  ],
};
