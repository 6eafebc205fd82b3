const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readSettings } = require('./scripts/settings');

const root = path.join(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(root, 'node_modules'), path.join(root, 'rules')],
  // Babel writes the settings into the code, so a changed setting must not meet a cached module.
  cacheVersion: JSON.stringify(readSettings()),
  resolver: {
    // A package's `imports` may not point outside it, so `#rules/` is resolved here.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name.startsWith('#rules/') ? path.join(root, name.slice(1)) : name,
        platform,
      ),
  },
});
