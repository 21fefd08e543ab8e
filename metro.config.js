const { getDefaultConfig } = require('expo/metro-config');
const { buildContentScript } = require('./scripts/buildContentScript');

// Gradle starts Metro without an npm script, so the content script is built here.
buildContentScript();

const config = getDefaultConfig(__dirname);
// Transformed files hold these addresses, and the cache key ignores them by default.
config.cacheVersion = JSON.stringify([process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_UPDATES_URL]);
// The browser preview loads Skia as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
