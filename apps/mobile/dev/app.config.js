const { expo } = require('../app.json');

// Plugins and locales apply only to native builds, which always use the production project.
module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: undefined,
  android: { package: expo.android.package },
  locales: undefined,
  plugins: [],
};
