import { expo } from '../lib/expo.js';

export default async function build() {
  await expo(['export', '--platform', 'all', '--no-bytecode', '--output-dir', 'dist']);
}
