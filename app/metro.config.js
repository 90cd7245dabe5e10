const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const readServerUrl = require('./phone/readServerUrl');

const serverUrl = readServerUrl(process.env.CORKLOOM_SERVER_URL);
process.env.CORKLOOM_SERVER_URL = serverUrl;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['app', 'core', 'node_modules'].map(name => path.resolve(__dirname, '..', name)),
  // Metro's cache does not see the environment, and would keep the last build's address.
  cacheVersion: serverUrl,
});
