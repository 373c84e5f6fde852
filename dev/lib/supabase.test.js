import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { readConfig } from './supabase.js';

const FUNCTIONS = 'supabase/functions';
const json = (file) => JSON.parse(readFileSync(file, 'utf8'));

test('config.toml names every function, and no other', () => {
  const written = readdirSync(FUNCTIONS).filter((name) => existsSync(`${FUNCTIONS}/${name}/index.js`));
  expect(Object.keys(readConfig().functions).sort()).toEqual(written.sort());
});

test('the functions run the same package versions that the unit tests do', () => {
  const { packages } = json('package-lock.json');
  const { imports } = json(`${FUNCTIONS}/deno.json`);
  const installed = Object.keys(imports).map((name) => [
    name,
    `npm:${name}@${packages[`node_modules/${name}`]?.version}`,
  ]);
  expect(imports).toEqual(Object.fromEntries(installed));
});
