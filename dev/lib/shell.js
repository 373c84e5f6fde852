import { spawn } from 'node:child_process';

const SIGNALS = ['SIGINT', 'SIGTERM'];

/**
 * Runs a program to its end, and rejects if it fails. With `capture`, resolves to its output instead of showing it.
 * An interrupt goes to the program, so the caller's clean-up still runs. The error's `signal` then names it.
 */
export function run(program, args, { env, capture = false } = {}) {
  const child = spawn(program, args, {
    env: { ...process.env, ...env },
    stdio: capture ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    shell: process.platform === 'win32',
  });
  let receivedSignal;
  function forwardSignal(signal) {
    receivedSignal = signal;
    child.kill(signal);
  }
  SIGNALS.forEach((signal) => process.on(signal, forwardSignal));
  const output = { stdout: '', stderr: '' };
  Object.keys(output).forEach((stream) => child[stream]?.on('data', (piece) => (output[stream] += piece)));

  return new Promise((resolve, reject) => {
    child.on('error', () => reject(new Error(`Cannot run "${program}". Is it installed and on PATH?`)));
    child.on('close', (exitCode) => {
      if (exitCode === 0) return resolve(output.stdout);
      const error = new Error(`${output.stdout}${output.stderr}"${[program, ...args].join(' ')}" failed.`);
      error.signal = receivedSignal;
      reject(error);
    });
  }).finally(() => SIGNALS.forEach((signal) => process.off(signal, forwardSignal)));
}
