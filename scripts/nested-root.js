const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { expo } = require('../app.json');

const repo = path.dirname(__dirname);

/** For an Expo root in a folder of the repo, which uses the code and the packages above it. */
exports.metroConfig = (root) => {
  const config = getDefaultConfig(root);
  config.watchFolders = [repo];
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/]\.(cache[\\/]emulators-\d+|dev-data)[\\/]/,
  ].flat();
  return config;
};

exports.appConfig = (root, platforms) => ({
  ...expo,
  platforms,
  plugins: expo.plugins.filter(([name]) => name === 'expo-router'),
  icon: undefined,
  android: { ...expo.android, adaptiveIcon: undefined },
  web: { ...expo.web, favicon: path.relative(root, path.join(repo, expo.web.favicon)) },
});
