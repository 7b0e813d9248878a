const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

function createNodeProject(displayName, directories, setupFilesAfterEnv = []) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
    transform: {
      '\\.ts$': [
        'babel-jest',
        {
          configFile: false,
          presets: ['@babel/preset-typescript'],
          plugins: ['@babel/plugin-transform-modules-commonjs'],
        },
      ],
    },
    moduleNameMapper,
    setupFilesAfterEnv,
  };
}

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  'sonner-native',
  'firebase',
  '@firebase',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      'node_modules/react-native-(reanimated|worklets)/plugin/',
      'node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/screens/support/emptyStylesheet.ts',
      ...moduleNameMapper,
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
  };
}

module.exports = {
  maxWorkers: 2,
  // A cold function, a contended transaction or a first screen transform each take many seconds.
  testTimeout: 180_000,
  projects: [
    createNodeProject('unit', ['unit']),
    createNodeProject(
      'server',
      ['rules', 'functions'],
      ['<rootDir>/test/functions/support/teardown.ts'],
    ),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
