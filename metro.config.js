const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// In a browser, expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');

// On two cores Metro would leave one idle.
config.maxWorkers = Math.max(2, config.maxWorkers);

module.exports = config;
