import { standIn } from './standIn.js';

beforeEach(() => standIn.reset());
