import { pickFields } from '#rules/agent';
import { Failure } from '#rules/failure';
import { changesBetween, tidied } from '../domain/draft';
import { rebase } from '../domain/merge';

const MOST_ATTEMPTS = 3;

/**
 * Creates or updates a draft's agent, and is safe to repeat. Resolves to `{agent}`, or to `{theirs, conflicts}` if
 * another device changed the same fields. `insert` and `update` give null when another write came first.
 */
export async function saveAgent({ id, base, fields, picture }, { find, insert, update, storeAvatar }) {
  const mine = tidied(fields);
  if (picture && picture.id === mine.avatarId) await storeAvatar(picture);

  async function attempt() {
    const theirs = await find(id);
    if (!theirs) return { agent: await insert(id, mine) };
    const { fields: merged, conflicts } = rebase({ base, fields: mine }, theirs);
    if (conflicts.length > 0) return { theirs, conflicts };
    const edited = changesBetween(theirs, merged).map(({ field }) => field);
    return { agent: edited.length > 0 ? await update(id, pickFields(merged, edited), theirs.revision) : theirs };
  }

  for (let count = 0; count < MOST_ATTEMPTS; count += 1) {
    const outcome = await attempt();
    if (outcome.agent !== null) return outcome;
  }
  throw new Failure('unavailable');
}
