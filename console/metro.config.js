module.exports = require('../scripts/nested-root').metroConfig(__dirname);
