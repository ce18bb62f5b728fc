const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The app's source lies outside this project, and live reload needs it watched.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [join(__dirname, '../..')] };
