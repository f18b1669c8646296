const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, scheme, version, orientation, userInterfaceStyle } = getConfig(
  path.join(__dirname, '..'),
  { skipPlugins: true },
).exp;

// Native settings come from the root configuration when the app is built; this only serves it.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  icon: '../assets/icon.png',
  platforms: ['ios', 'android', 'web'],
};
