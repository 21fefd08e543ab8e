module.exports = {
    presets: ['babel-preset-expo'],
    env: {
        // Rewrites imports from Paper's index, so that unused components stay out of the bundle.
        production: { plugins: ['react-native-paper/babel'] },
    },
};
