import { keyedState } from '@/shared/lib/keyedState';
import { isWorthKeeping } from '../domain/draft';

export const DRAFT_PREFIX = 'agent-draft:';

/** By a draft's key: the fields of the guide's reply while it streams. */
export const guidePreviews = keyedState();
/** By a draft's key: the turns of its trial chat. */
export const trials = keyedState();

export function discardDraft(store, id) {
  trials.write(store.keyOf(DRAFT_PREFIX + id), undefined);
  return store.write(DRAFT_PREFIX + id, undefined);
}

/** One draft in an account's store. It reads as `initial` for as long as it holds nothing of the person's. */
export function openDraft(store, initial) {
  const name = DRAFT_PREFIX + initial.id;
  const read = () => store.read(name) ?? initial;

  function update(change) {
    const next = { ...read(), ...change(read()), updatedAt: Date.now() };
    store.write(name, isWorthKeeping(next) ? next : undefined);
  }

  return {
    key: store.keyOf(name),
    initial,
    read,
    update,
    setField: (field, value) => update(({ fields }) => ({ fields: { ...fields, [field]: value } })),
    discard: () => discardDraft(store, initial.id),
  };
}
