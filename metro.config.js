const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('stl', '3mf');

// Paper loads a 1 MB icon font that the app never shows: its icons come from Feather.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith('vector-icons/MaterialCommunityIcons') ? '@expo/vector-icons/Feather' : name,
    platform,
  );

module.exports = config;
