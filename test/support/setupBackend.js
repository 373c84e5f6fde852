import { standIn } from './standIn.js';

// A file's `beforeAll` hooks run before `beforeEach`, and must not receive replies queued by the previous file.
beforeAll(() => standIn.reset());
beforeEach(() => standIn.reset());
