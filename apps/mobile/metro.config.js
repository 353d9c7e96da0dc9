const { resolve } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  watchFolders: [resolve(__dirname, '../..')],
  // The OCR weights and their character list ship as assets.
  resolver: { assetExts: [...defaultConfig.resolver.assetExts, 'onnx', 'txt'] },
});
