const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source and assets are outside this project directory.
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite loads a WebAssembly file in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
