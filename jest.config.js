// Workers inherit it. A test of another zone uses tests/support/amsterdam-environment.ts.
process.env.TZ = 'UTC';

/** Fake clocks start here, so that no result depends on the date or hour of the run. */
const FAKE_START_TIMESTAMP = Date.parse('2027-01-09T08:02:00Z');

const PATH_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(dev|tests)/(.*)$': '<rootDir>/$1/$2',
};

/** The packages that `src/modules` loads and that are published only as ES modules. */
const ESM_PACKAGES = ['p-limit', 'yocto-queue', 'rbush', 'quickselect', 'd3-', 'internmap'];

/** Name prefixes of the packages that are published as ES modules or JSX. */
const UNTRANSPILED_PACKAGES = [
  ...ESM_PACKAGES,
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@?firebase',
  'sonner-native',
  'gifted-charts-core',
  'lucide-react-native',
];

function createTestPatterns(directories) {
  return directories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`);
}

function createPhoneProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: createTestPatterns(directories),
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...PATH_ALIASES,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/mock-native-libraries.ts'],
    // gifted-charts starts timers that it never clears.
    fakeTimers: { enableGlobally: true, now: FAKE_START_TIMESTAMP },
  };
}

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    // Global lookups are slow in Jest's sandbox, and the geometry tests call Math in tight loops.
    sandboxInjectedGlobals: ['Math'],
    fakeTimers: { now: FAKE_START_TIMESTAMP },
    testMatch: createTestPatterns(directories),
    moduleNameMapper: PATH_ALIASES,
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    // Babel turns `process.env.EXPO_PUBLIC_*` into an import of the ES module expo/virtual/env.
    transformIgnorePatterns: [`/node_modules/(?!(expo/virtual/env|${ESM_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  // Only detects a hang. On a cold cache, the first test of a file also compiles what it renders.
  testTimeout: 180_000,
  // Many tests wait on iperf3 or the emulators, so four workers suit even two cores.
  maxWorkers: 4,
  projects: [
    createPhoneProject('ios', [
      'src/components',
      'src/features',
      'src/hooks',
      'src/lib/device',
      'tests/acceptance',
    ]),
    createPhoneProject('android', ['src/lib/device', 'tests/acceptance']),
    createNodeProject('node', [
      'src/modules',
      'src/lib/firebase',
      'src/lib/utils',
      'dev',
      'functions/src',
      'tests/integration',
    ]),
    createNodeProject('emulator', ['tests/emulator']),
  ],
};
