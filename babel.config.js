module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's own plugin, which leaves out the components that are not used.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
