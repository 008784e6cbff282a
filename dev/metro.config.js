const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootDirectory = path.resolve(module.path, '..');
const config = getDefaultConfig(module.path);
config.watchFolders = ['src', 'node_modules'].map(name => path.join(rootDirectory, name));

module.exports = config;
