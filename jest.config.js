const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

// These packages publish JSX, Flow, worklets or ES modules.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@gorhom/bottom-sheet',
  '@shopify/flash-list',
  'phosphor-react-native',
  'standard-navigation',
];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // The entry that Metro uses. The worklets of the CommonJS build capture all of React Native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup-screens.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/platform/'],
      moduleNameMapper,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
