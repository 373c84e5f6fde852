import fc from 'fast-check';
import { Failure } from '#rules/failure';
import { keepEdit, saveEdit } from './handEdits';
import { addVersion, failureOf, revertTo } from './versions';

const FIRST = { currentVersion: 1, revision: 0, text: 'First.', versions: [{ id: 'v1' }] };
const SHORTEN = { request: { action: 'shorten', versionId: 'v2' } };

function slot(value) {
  return { read: () => value, write: (next) => (value = next) };
}

const deskWith = (server) => ({ server, saved: slot(FIRST), edit: slot(), attempt: slot() });
const shown = (desk) => (desk.edit.read() ?? desk.saved.read()).text;
const type = (desk, text) => keepEdit(desk, desk.saved.read(), text, () => 'edit');

test('however saves are delayed or fail, no keystroke is lost, and an action starts from the last', async () => {
  const step = fc.constantFrom('type', 'save', 'deliver', 'cut', 'mend');
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), fc.array(step, { maxLength: 40, size: 'max' }), async (network, steps) => {
      let [typed, stored, connected] = [FIRST.text, FIRST.text, true];
      async function travel() {
        await network.schedule(Promise.resolve());
        if (!connected) throw new Failure('unreachable');
      }
      const desk = deskWith({
        async saveEdit({ text }) {
          await travel();
          stored = text;
          await travel();
          return { ...FIRST, text };
        },
        addVersion: async () => ({ ...FIRST, text: `From ${stored}` }),
      });
      const moves = {
        type: () => type(desk, (typed += 'x')),
        save: () => void saveEdit(desk).catch(() => {}),
        deliver: () => network.count() > 0 && network.waitNext(1),
        cut: () => (connected = false),
        mend: () => (connected = true),
      };

      for (const name of [...steps, 'mend']) {
        await moves[name]();
        expect(shown(desk)).toBe(typed);
      }
      await network.waitFor(addVersion(desk, SHORTEN));
      expect(shown(desk)).toBe(`From ${typed}`);
    }),
  );
});

test('an edit that cannot be saved stops an action and a revert, and stays', async () => {
  const desk = deskWith({ saveEdit: () => Promise.reject(new Failure('unreachable')) });
  type(desk, 'Mine.');
  await addVersion(desk, SHORTEN);
  expect(desk.attempt.read().error).toBe('unreachable');
  await expect(revertTo(desk, 1)).rejects.toThrow('unreachable');
  expect(shown(desk)).toBe('Mine.');
});

test('reverting from an emptied version leaves it its saved text', async () => {
  const desk = deskWith({ revert: async () => FIRST });
  type(desk, ' ');
  await revertTo(desk, 1);
  expect(shown(desk)).toBe('First.');
});

test('a double tap asks once, and a dropped version that turns up later is no failure', async () => {
  const desk = deskWith({ addVersion: jest.fn().mockRejectedValue(new Failure('interrupted')) });
  await Promise.all([addVersion(desk, SHORTEN), addVersion(desk, SHORTEN)]);
  expect(desk.server.addVersion).toHaveBeenCalledTimes(1);
  expect(failureOf(desk.attempt.read(), FIRST)).toBe('interrupted');
  expect(failureOf(desk.attempt.read(), { versions: [{ id: 'v1' }, { id: 'v2' }] })).toBeUndefined();
});
