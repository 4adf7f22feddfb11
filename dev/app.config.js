module.exports = require('../web/app.config');
