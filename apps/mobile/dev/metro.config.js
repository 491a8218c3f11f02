const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build of expo-sqlite imports a .wasm file.
config.resolver.assetExts.push('wasm');

module.exports = config;
