const { getDefaultConfig } = require('expo/metro-config');
const { buildContentScript } = require('./scripts/buildContentScript');

// Gradle starts Metro without an npm script, so the content script is built here.
buildContentScript();

const config = getDefaultConfig(__dirname);
// Transformed files hold these addresses, and the cache key ignores them by default.
config.cacheVersion = JSON.stringify([process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_UPDATES_URL]);
// `inlineRequires` evaluates a module at the first use of a named import. Default and namespace imports stay eager.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
});
// Without `module`, @hookform/resolvers adds CommonJS copies of valibot and react-hook-form to the bundle.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];
// The browser preview loads Skia as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
