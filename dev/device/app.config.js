const path = require('node:path');

const { getConfig } = require('expo/config');

// The development build is compiled from the root project, and must recognize this one as itself.
const { name, slug, scheme, version, platforms, extra } = getConfig(path.join(__dirname, '../..'), {
  skipPlugins: true,
}).exp;

module.exports = { name, slug, scheme, version, platforms, extra };
