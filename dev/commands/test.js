import { run } from '../lib/shell.js';

const TEST_SCRIPTS = ['lint', 'test:unit', 'test:backend', 'test:e2e'];

/** Runs each script in its own process, because the stand-in server keeps its port bound until the process exits. */
export default async function runAllTests() {
  for (const script of TEST_SCRIPTS) await run('npm', ['run', script]);
}
