const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Settings are inlined into transformed files, so a cache made for one backend must never serve another.
config.cacheVersion = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort()
  .join();
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.local[\\/](backend|web|results)[\\/]/].flat();
// jschardet's default build needs Node's zlib, so phones take its browser build too.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'jschardet' ? { ...context, unstable_conditionNames: ['browser'] } : context,
    name,
    platform,
  );

module.exports = withNativeWind(config, {
  input: './src/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
