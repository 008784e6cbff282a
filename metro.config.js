const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's virtual environment has thousands of files that Metro has no reason to watch.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.venv[\\/]/].flat();

module.exports = config;
