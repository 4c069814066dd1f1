const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Expo's default configuration for a project in `dev/` that imports from the whole repository. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.join(__dirname, '..')];
  // Writing a screenshot would otherwise refresh the page that is being captured.
  config.resolver.blockList.push(/\/screenshots\/.*\.png$/, /\/test-results\//);
  return config;
}

module.exports = { createMetroConfig };
