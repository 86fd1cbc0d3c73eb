module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    // As React Native's own index does, these two for the browser then load each component when it is first asked for.
    {
      test: (path = '') => /react-native-(web[\\/]dist|screens[\\/]lib[\\/]module)[\\/]index\.js$/.test(path),
      presets: [['babel-preset-expo', { disableImportExportTransform: false, lazyImports: () => true }]],
    },
  ],
};
