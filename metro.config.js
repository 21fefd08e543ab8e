const { getDefaultConfig } = require('expo/metro-config');
const { buildContentScript } = require('./scripts/buildContentScript');

// Gradle starts Metro without an npm script, so the content script is built here.
buildContentScript();

const config = getDefaultConfig(__dirname);
// Transformed files hold the API address, and the cache key ignores it by default.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';
// The browser preview loads Skia as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
