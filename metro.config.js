const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These are React Native's own defaults, which Expo reverses.
config.transformer.getTransformOptions = async () => ({
  transform: {
    // Expo's import transform adds a getter for every export to the bytecode.
    experimentalImportSupport: false,
    // A module is evaluated at the first use of a named import, not at launch.
    inlineRequires: true,
  },
});

module.exports = config;
