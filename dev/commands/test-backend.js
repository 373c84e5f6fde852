import { run } from '../lib/shell.js';
import { withTestStack } from '../lib/testStack.js';

// One file at a time, because some tests restart the backend.
export default (args) => withTestStack(() => run('jest', [...args, '--runInBand', '--selectProjects', 'backend']));
