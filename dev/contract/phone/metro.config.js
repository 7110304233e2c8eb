const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const appConfig = require('../../../metro.config');

// A debug build asks Metro for index.bundle. This server answers with the contract suite's entry.
module.exports = mergeConfig(appConfig, {
  projectRoot: path.resolve(__dirname, '../../..'),
  resolver: {assetExts: [...appConfig.resolver.assetExts, 'heic']},
  server: {
    rewriteRequestUrl: url =>
      url.replace(/\/index\.(bundle|map)\b/, '/dev/contract/phone/main.$1'),
  },
});
