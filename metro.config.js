const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Inline requires evaluate a module on first use, so start-up runs only the code that Home needs.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    nonInlinedRequires: [
      // Metro's defaults, which this option replaces.
      'react',
      'react/jsx-dev-runtime',
      'react/jsx-runtime',
      'react-compiler-runtime',
      'react-native',
      // Some inlined imports of this package resolve to its CommonJS build, which bundles it twice.
      '@sentry/core',
    ],
  },
});

module.exports = config;
