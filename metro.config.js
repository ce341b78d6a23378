const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build inlines app.json, and Metro's cache does not notice when that file changes.
config.cacheVersion = JSON.stringify(require('./app.json'));

config.resolver.assetExts.push('stl', '3mf');

// Paper loads a 1 MB icon font that the app never shows: its icons come from Feather.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith('vector-icons/MaterialCommunityIcons') ? '@expo/vector-icons/Feather' : name,
    platform,
  );

module.exports = config;
