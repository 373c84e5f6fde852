const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@exodus',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  'gifted-charts-core',
  'marked',
  'refractor',
  'hast',
  'property-information',
  '.*-separated-tokens',
  'parse-entities',
  'character-',
  'decode-named-',
  'is-(decimal|hexadecimal|alpha)',
];

const properties = '<rootDir>/test/support/setupProperties.js';

const common = { modulePathIgnorePatterns: ['<rootDir>/.local', '<rootDir>/dist'] };

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.js'],
  setupFilesAfterEnv: [properties, '<rootDir>/test/support/setupPhone.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`, '/node_modules/@react-native/babel-preset/'],
});

const server = (displayName, testMatch, ...setup) => ({
  ...common,
  displayName,
  testMatch,
  setupFilesAfterEnv: [properties, ...setup],
  transformIgnorePatterns: ['/node_modules/(?!postgres|jose)'],
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: ['@babel/plugin-transform-modules-commonjs', '@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
});

export default {
  testTimeout: 60_000,
  projects: [
    phone('ios'),
    phone('android'),
    server('node', ['<rootDir>/supabase/functions/**/*.test.js', '<rootDir>/dev/**/*.test.js']),
    server('backend', ['<rootDir>/test/backend/**/*.test.js'], '<rootDir>/test/support/setupBackend.js'),
  ],
};
