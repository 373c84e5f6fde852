const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Settings are inlined into transformed files, so a cache made for one backend must never serve another.
config.cacheVersion = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort()
  .join();
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.local[\\/](backend|web|results)[\\/]/].flat();
config.resolver.resolveRequest = (context, name, platform) => {
  // jschardet's default build needs Node's zlib, so phones take its browser build too.
  const conditions = name === 'jschardet' && { unstable_conditionNames: ['browser'] };
  const found = context.resolveRequest({ ...context, ...conditions }, name, platform);
  // APP_ENTRY names a file to bundle in place of index.js.
  const isEntry = found.filePath === path.join(__dirname, 'index.js');
  return isEntry ? { ...found, filePath: path.join(__dirname, process.env.APP_ENTRY || 'index.js') } : found;
};

module.exports = withNativeWind(config, {
  input: './src/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
