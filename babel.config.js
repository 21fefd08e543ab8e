module.exports = {
    presets: ['babel-preset-expo'],
    // Rewrites imports of Paper's index, which would bundle and evaluate every Paper component.
    env: { production: { plugins: ['react-native-paper/babel'] } },
};
