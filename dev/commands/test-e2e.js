import { ensureFfmpeg } from '../lib/programs.js';
import { run } from '../lib/shell.js';
import { serveWebApp, withTestStack } from '../lib/testStack.js';

export default async function runBrowserTests(playwrightArgs) {
  await ensureFfmpeg();
  await withTestStack(async (backend) => {
    await serveWebApp(backend);
    await run('playwright', ['test', ...playwrightArgs]);
  });
}
