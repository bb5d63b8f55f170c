process.env.TZ = 'Asia/Tokyo';

const UNTRANSPILED_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@notifee',
  '@shopify/flash-list',
  'lucide-react-native',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
];

/** Returns a project that runs `testMatch` in plain Node, in `timeZone`. */
function createLogicProject(displayName, timeZone, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
    testEnvironmentOptions: {timeZone},
    restoreMocks: true,
  };
}

/** Returns a project that runs the screen and adapter tests as `platform`. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: [
      '<rootDir>/src/{components,hooks,native,routes,screens}/**/*.test.js',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPlatformTests.js'],
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  testTimeout: 120000,
  projects: [
    createLogicProject('logic', 'Asia/Tokyo', [
      '<rootDir>/src/{config,domain,redux,services,theme,translations}/**/*.test.js',
      '<rootDir>/scripts/**/*.test.js',
      '<rootDir>/dev/{datasets,fakes}/**/*.test.js',
    ]),
    createLogicProject('los-angeles', 'America/Los_Angeles', [
      '<rootDir>/src/{domain,translations}/**/*.test.js',
    ]),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
