import fc from 'fast-check';
import { PART_BYTES } from '#rules/files';
import { sendFile } from './sendFile';

test('whichever parts fail, retrying stores each part once, holds two at most, and analyses only the whole', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(12), fc.uniqueArray(fc.nat(12)), async (parts, failures) => {
      const all = Array.from({ length: parts }, (unused, part) => part);
      const failing = new Set(failures);
      const stored = [];
      const held = { now: 0, most: 0 };
      const content = {
        async read(start, end) {
          held.now += 1;
          held.most = Math.max(held.most, held.now);
          return [start, end];
        },
      };
      const backend = {
        report: async () => all.filter((part) => !stored.some(([each]) => each === part)),
        async putPart(part, range) {
          held.now -= 1;
          if (failing.delete(part)) throw new Error('Dropped');
          stored.push([part, ...range]);
        },
        analyse: jest.fn(() => stored.length),
      };

      for (let tries = 0; tries <= failures.length && backend.analyse.mock.calls.length === 0; tries += 1) {
        await sendFile(content, backend).catch(() => {});
      }
      expect(backend.analyse.mock.results.map(({ value }) => value)).toEqual([parts]);
      expect(stored.sort(([a], [b]) => a - b)).toEqual(
        all.map((part) => [part, part * PART_BYTES, (part + 1) * PART_BYTES]),
      );
      expect(held.most).toBeLessThanOrEqual(2);
    }),
  ));
