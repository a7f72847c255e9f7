const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this workspace.
config.watchFolders = [resolve(__dirname, '..')];
// The web build of expo-sqlite loads a WebAssembly binary.
config.resolver.assetExts.push('wasm');

module.exports = config;
