/** Published as plain ES modules. esbuild converts these hundreds of files far faster than Babel. */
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
    transform: {
      [`node_modules/(${ES_MODULE_PACKAGES}).*\\.m?js$`]:
        '<rootDir>/test/acceptance/support/esbuild-transformer.js',
      '\\.[jt]sx?$': [
        'babel-jest',
        { ...babelOptions, presets: ['babel-preset-expo'], plugins: ['babel-plugin-dynamic-import-node'] },
      ],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
