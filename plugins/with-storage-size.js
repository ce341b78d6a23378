const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's cap on AsyncStorage, 6 MB by default. Space is taken only as it is used. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((line) => line.key !== KEY);
    return { ...gradle, modResults: [...others, { type: 'property', key: KEY, value: String(megabytes) }] };
  });
};
