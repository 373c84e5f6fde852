import { ensureFfmpeg } from '../lib/programs.js';
import { run } from '../lib/shell.js';

export default async function runUnitTests(jestArgs) {
  await ensureFfmpeg();
  await run('jest', [...jestArgs, '--selectProjects', 'ios', 'android', 'node']);
}
