const { dirname } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The app's source lies outside this project, where Fast Refresh would not look.
config.watchFolders = [dirname(__dirname)];

module.exports = config;
