const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'd3-',
  'lucide-react-native',
  'marked',
  'sonner-native',
  'standard-navigation',
];

const commonConfig = {
  roots: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

/** Runs the component tests (`*.test.tsx`) under the Expo preset of `platform`. */
function createPlatformProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpComponentTests.ts'],
  };
}

module.exports = {
  // The default on two cores is one worker. More than two repeat the same cold transforms.
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
