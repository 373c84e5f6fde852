import { installFromDebian, onPath } from '../lib/programs.js';
import { run } from '../lib/shell.js';
import { withTestStack } from '../lib/testStack.js';

export default async function testBackend(args) {
  if (!onPath('ffprobe') && !(await installFromDebian('ffmpeg'))) {
    throw new Error('The audio and video tests need ffmpeg and ffprobe on PATH.');
  }
  // One file at a time, because some tests restart the backend.
  await withTestStack(() => run('jest', [...args, '--runInBand', '--selectProjects', 'backend']));
}
