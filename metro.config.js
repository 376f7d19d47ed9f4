const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

// Metro would otherwise crawl and watch the server's sources, uploads and build output.
const blockList = ['server', 'build', '.data'].map(
  directory =>
    new RegExp(`^${escapeRegExp(path.join(__dirname, directory) + path.sep)}`),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList },
});
