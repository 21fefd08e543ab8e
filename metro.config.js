const { getDefaultConfig } = require('expo/metro-config');
const { buildContentScript } = require('./scripts/buildContentScript');

// Gradle starts Metro without an npm script, so the content script is built here.
buildContentScript();

const config = getDefaultConfig(__dirname);
// The browser preview loads Skia as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
