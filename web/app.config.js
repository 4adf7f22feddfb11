const { name, slug, version, description, experiments } = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name,
  slug,
  version,
  description,
  experiments,
  platforms: ['web'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
};
