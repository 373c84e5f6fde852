import { BLANK_FIELDS } from '../domain/draft';
import { saveAgent } from './saveAgent';

const base = { ...BLANK_FIELDS, name: 'Cook', role: 'You cook dinner.' };
const draft = { id: 'agent', base, fields: { ...base, name: 'Chef Bo' } };

/** An agent that another device changes by `change` between this one's read and its write. */
function racedBy(change) {
  const find = jest
    .fn()
    .mockResolvedValueOnce({ ...base, revision: 1 })
    .mockResolvedValue({ ...base, ...change, revision: 2 });
  return {
    find,
    update: jest.fn(async (id, fields, revision) => (revision === 2 ? { ...base, ...change, ...fields } : null)),
  };
}

test('a write that lost a race is merged and sent again, with only its own fields', async () => {
  const agents = racedBy({ role: 'You bake bread.' });
  expect((await saveAgent(draft, agents)).agent).toMatchObject({ name: 'Chef Bo', role: 'You bake bread.' });
  expect(agents.update).toHaveBeenLastCalledWith('agent', { name: 'Chef Bo' }, 2);
});

test('a race for the same field asks instead of overwriting', async () => {
  expect(await saveAgent(draft, racedBy({ name: 'Baker' }))).toMatchObject({
    conflicts: ['name'],
    theirs: { name: 'Baker' },
  });
});
