module.exports = {
  // Without the transform, zustand's `import.meta` stops the web build.
  presets: [[require.resolve('expo/internal/babel-preset'), { unstable_transformImportMeta: true }]],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
