// These packages publish untranspiled modules, so Babel has to transform them.
const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'd3-',
  'internmap',
];
const transformIgnorePatterns = [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`];

const createAppProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/__tests__/*.test.js'],
      setupFiles: ['<rootDir>/test/setupLogic.js'],
      transform: { '\\.m?js$': 'babel-jest' },
      transformIgnorePatterns,
    },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
