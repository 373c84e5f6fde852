export const LAUNCH = {
  executablePath: process.env.CHROMIUM_PATH || undefined,
  // No name resolves, so no test can reach past this computer.
  args: ['--disable-background-networking', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
};

export const PHONE = {
  baseURL: process.env.TEST_WEB_URL,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  permissions: ['clipboard-read', 'clipboard-write'],
};

export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

/** Browser storage in which a member from `newMember` is already signed in, as supabase-js keeps it. */
export const signedInAs = ({ session }) => ({
  cookies: [],
  origins: [{ origin: PHONE.baseURL, localStorage: [{ name: 'sb-127-auth-token', value: JSON.stringify(session) }] }],
});
