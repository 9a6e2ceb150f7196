const { getDefaultConfig } = require('expo/metro-config');
const { resolveWithOmissions } = require('./metro/web-omissions');
const { withWebParts } = require('./metro/web-parts');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
config.resolver.resolveRequest = resolveWithOmissions;
config.transformer.asyncRequireModulePath = './metro/async-require.js';
config.serializer.customSerializer = withWebParts(config.serializer.customSerializer);

module.exports = config;
