const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// The app's source and packages are outside this project's directory.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
