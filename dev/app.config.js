const { expo: appConfig } = require('../app.json');

/** Expo Go and the browser preview use none of the native settings of the app config. */
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  version: appConfig.version,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  experiments: appConfig.experiments,
  platforms: ['ios', 'android', 'web'],
};
