import { spawn } from 'node:child_process';

const SIGNALS = ['SIGINT', 'SIGTERM'];

/**
 * Runs a program to its end, and rejects if it fails. With `capture`, resolves to its output instead of showing it.
 * An interrupt goes to the program, so the caller's clean-up still runs.
 */
export function run(program, args, { env, capture = false } = {}) {
  const child = spawn(program, args, {
    env: { ...process.env, ...env },
    stdio: capture ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    shell: process.platform === 'win32',
  });
  const pass = (signal) => child.kill(signal);
  SIGNALS.forEach((signal) => process.on(signal, pass));
  const said = { stdout: '', stderr: '' };
  Object.keys(said).forEach((stream) => child[stream]?.on('data', (piece) => (said[stream] += piece)));

  return new Promise((resolve, reject) => {
    child.on('error', () => reject(new Error(`Cannot run "${program}". Is it installed and on PATH?`)));
    child.on('close', (code) => {
      if (code === 0) resolve(said.stdout);
      else reject(new Error(`${said.stdout}${said.stderr}"${[program, ...args].join(' ')}" failed.`));
    });
  }).finally(() => SIGNALS.forEach((signal) => process.off(signal, pass)));
}
