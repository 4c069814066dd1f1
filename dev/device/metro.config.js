const { createMetroConfig } = require('../metro-config');

module.exports = createMetroConfig(__dirname);
