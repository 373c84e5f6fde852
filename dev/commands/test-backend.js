import { ensureFfmpeg } from '../lib/programs.js';
import { run } from '../lib/shell.js';
import { withTestStack } from '../lib/testStack.js';

export default async function testBackend(args) {
  await ensureFfmpeg();
  // One file at a time, because some tests restart the backend.
  await withTestStack(() => run('jest', [...args, '--runInBand', '--selectProjects', 'backend']));
}
