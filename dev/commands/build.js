import { runExpo } from '../lib/expo.js';

export default async function build() {
  await runExpo(['export', '--platform', 'all', '--no-bytecode', '--output-dir', 'dist']);
}
