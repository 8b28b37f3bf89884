const { withPlugins } = require('expo/config-plugins');

/** Hides the web platform from bootsplash, whose prebuild would rewrite public/index.html. */
module.exports = (config, options) => {
  const { platforms } = config;
  const phones = { ...config, platforms: platforms.filter((platform) => platform !== 'web') };
  return { ...withPlugins(phones, [['react-native-bootsplash', options]]), platforms };
};
