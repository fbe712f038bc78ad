const { availableParallelism } = require('node:os');

/** React Native is written in Flow, and Expo relies on its Babel preset. esbuild converts the rest far faster. */
const BABEL_PATTERN = 'node_modules/(react-native|@react-native|@expo|jest-expo|expo[^/]*)/.*\\.[jt]sx?$';
const ESBUILD_TRANSFORMER = '<rootDir>/test/acceptance/support/esbuild-transformer.js';

/** Published as ES modules, which Jest cannot load as they are. */
const ES_MODULE_PACKAGES = [
  '@e965',
  '@exodus',
  '@react-navigation',
  'country-to-currency',
  'd3-',
  'internmap',
  'lucide-react-native',
  'mingo',
  'p-limit',
  'react-error-boundary',
  'yocto-queue',
].join('|');

function createProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/acceptance'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/acceptance/support/setup.ts'],
    // The second key is the preset's, which it replaces.
    transform: {
      [BABEL_PATTERN]: ['babel-jest', { ...babelOptions, presets: ['babel-preset-expo'] }],
      '\\.[jt]sx?$': ESBUILD_TRANSFORMER,
      '\\.mjs$': ESBUILD_TRANSFORMER,
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
};
