const { dirname } = require('node:path');

const config = require('../scripts/create-metro-config')(__dirname);

module.exports = { ...config, watchFolders: [dirname(__dirname)] };
