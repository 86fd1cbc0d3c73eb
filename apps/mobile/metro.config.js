const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// The API's address is compiled in, so a build for another address must not reuse this one's cache.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? 'no address';

module.exports = config;
