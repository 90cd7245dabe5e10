const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('@corkloom/app/metro.config');

const HOISTED_IMAGE = /^(?:\/assets(?:\/\.\.)+)?(\/node_modules\/[^?]+\.png)\??/;

// A debug build asks Metro for `index`, so with this folder as the root it gets this entry point.
module.exports = mergeConfig(appConfig, {
  projectRoot: __dirname,
  watchFolders: [...appConfig.watchFolders, path.dirname(__dirname)],
  server: {
    // A library's image lies above the root, where a URL's path cannot reach.
    rewriteRequestUrl: url => url.replace(HOISTED_IMAGE, '/assets/?unstable_path=../../..$1&'),
  },
});
