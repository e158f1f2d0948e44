// The tests of local midnight and daylight saving time expect this zone.
process.env.TZ = 'Europe/Berlin';

/** Packages that are published as ES modules or untranspiled source, matched by name prefix. */
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@svg-maps',
  'nanoid',
  'n2words',
  'spessasynth_core',
  'stb-vorbis',
  'path-data-parser',
  'points-on-',
  'polylabel',
  'tinyqueue',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
};

function createPlatformProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      // As in Metro, React Compiler skips dependencies.
      'node_modules.+\\.[jt]sx?$': ['babel-jest', { caller: { ...caller, isNodeModule: true } }],
      '\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // The first screen test on a cold cache transpiles React Native.
  testTimeout: 120_000,
  // The npm scripts run the projects side by side. A second worker in one project would
  // transpile the same files again.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
      },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
