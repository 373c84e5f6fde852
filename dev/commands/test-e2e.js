import { run } from '../lib/shell.js';
import { serveWebApp, withTestStack } from '../lib/testStack.js';

export default (args) =>
  withTestStack(async (backend) => {
    await serveWebApp(backend);
    await run('playwright', ['test', ...args]);
  });
