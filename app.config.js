// Adds to app.json what depends on the settings.

const SHARED_PATHS = ['/a/', '/s/'];

/** With an https web address, shared agent and song links open the installed app. */
export default function withWebLinks({ config }) {
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
  if (!webUrl?.startsWith('https://')) return config;
  const host = new URL(webUrl).hostname;
  const data = SHARED_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix }));
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }],
    },
  };
}
