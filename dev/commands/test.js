import { run } from '../lib/shell.js';
import testBackend from './test-backend.js';
import testInBrowser from './test-e2e.js';

export default async function test() {
  await run('npm', ['run', 'lint']);
  await run('npm', ['run', 'test:unit']);
  await testBackend([]);
  await testInBrowser([]);
}
