// The door to every command in commands/. It imports no package, so it can run before anything is installed.
import { statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { run } from './lib/shell.js';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const [command, ...args] = process.argv.slice(2);
const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

try {
  if (changedAt('node_modules/.package-lock.json') + 5000 < changedAt('package-lock.json')) await run('npm', ['ci']);
  const { default: main } = await import(`./commands/${command}.js`);
  await main(args);
} catch (error) {
  console.error(`\n${error.message}`);
  process.exitCode = 1;
}
process.exit();
