module.exports = require('../../scripts/nested-root').appConfig(__dirname, ['web']);
