const path = require('path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directoryName) {
  const directory = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directory.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // Metro would otherwise crawl and watch the server's virtual environment and the build output.
    blockList: ['server', 'build']
      .map(createDirectoryPattern)
      .concat(defaultConfig.resolver.blockList),
  },
});
