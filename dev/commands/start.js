import { DEV_ENTRY, runExpo } from '../lib/expo.js';
import { openToLan } from '../lib/lan.js';
import { appSettings, developerSettings, functionSecrets } from '../lib/settings.js';
import { connect, localSupabase, readConfig, writeEntryShims } from '../lib/supabase.js';
import { DEV_LOGIN } from '../logins.js';
import { startStandIn } from '../standin/server.js';

function announce(lines) {
  const rows = Object.entries(lines).map(([label, text]) => `  ${label.padEnd(14)}${text}`);
  console.log(`\nCastlark\n${rows.join('\n')}\n`);
}

async function startWithLocalBackend(args, own) {
  const { port } = readConfig().api;
  const supabase = await localSupabase({ workdir: '.', port });
  const standIn = await startStandIn({ port: port + 10, hostName: supabase.hostName, pace: 25 });
  console.log('Starting the local Supabase…');
  writeEntryShims('.');
  try {
    const backend = await supabase.start(functionSecrets(standIn.secrets, own));
    // On later runs this is refused because the account exists, which is just as good.
    await connect(backend.url, backend.anonKey).auth.signUp(DEV_LOGIN);
    const forPhone = args.includes('--lan');
    const url = forPhone ? await openToLan(backend.url, port + 11) : backend.url;
    announce({
      Backend: `local Supabase at ${url}`,
      Model:
        own.AI_BASE_URL || 'the stand-in from dev/, whose output is labelled as a sample (set AI_BASE_URL in .env)',
      'Dev login': `${DEV_LOGIN.email} / ${DEV_LOGIN.password} (dev/logins.js)`,
      Purchases: 'a sample store from dev/, which charges nothing',
      'Mailed codes': backend.mailbox,
      Phone: forPhone ? 'scan the code below' : 'run "npm start -- --lan" to open the backend to your network',
    });
    await runExpo(['start', ...args], { ...appSettings({ ...backend, url }), ...DEV_ENTRY });
  } finally {
    await supabase.stop();
  }
}

export default async function start(args) {
  const own = developerSettings();
  if (!own.EXPO_PUBLIC_SUPABASE_URL || !own.EXPO_PUBLIC_SUPABASE_ANON_KEY) return startWithLocalBackend(args, own);
  announce({
    Backend: `${own.EXPO_PUBLIC_SUPABASE_URL}, from your settings`,
    Model: "as set in that project's secrets",
  });
  await runExpo(['start', ...args], DEV_ENTRY);
}
