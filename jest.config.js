// Jest runs only the tests in React Native's own tree, since Expo's presets are written for it.
const project = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/e2e/native'],
    testMatch: ['**/*.test.ts'],
    // Globals are slow to look up in Jest's sandbox, and the measuring code uses these at every sample.
    sandboxInjectedGlobals: ['Math', 'Number'],
    cacheDirectory: '<rootDir>/.cache/jest',
    setupFilesAfterEnv: ['<rootDir>/e2e/native/support/setup.ts'],
    transform: { ...preset.transform, '\\.(stl|3mf)$': 'jest-expo/src/preset/assetFileTransformer.js' },
    // These are published only as ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(uuid|gifted-charts-core|@shopify/flash-list|'),
    ),
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
