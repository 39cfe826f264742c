const UNCOMPILED = 'lucide-react-native|gifted-charts-core|@gorhom|@notifee';

function project(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.ts'],
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNCOMPILED}|`),
    ),
  };
}

// A test's first render also compiles what it loads, which is slow while the cache is cold.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
