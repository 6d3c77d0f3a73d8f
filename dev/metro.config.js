const { getDefaultConfig } = require("expo/metro-config");

const rootConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [rootConfig.projectRoot];
config.resolver.assetExts = rootConfig.resolver.assetExts;
config.resolver.blockList = rootConfig.resolver.blockList;

module.exports = config;
