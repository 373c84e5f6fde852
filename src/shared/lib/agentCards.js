// An agent as anyone who may use it sees it: everything but the role.
import { AVATARS_PER_REQUEST } from '#rules/agent';
import { callFunction } from './functions';
import { settings } from './settings';
import { dataOf, supabase } from './supabase';

/** A card's key is the avatar's id alone; an owner's has their folder in front. */
export const avatarIdOf = (key) => key?.split('/').pop() ?? null;

export const toCard = ({ id, name, category, tagline, abilities, opener, starters, avatar_key, use_count }) => ({
  id,
  name,
  category,
  tagline,
  abilities,
  opener,
  starters,
  avatarId: avatarIdOf(avatar_key),
  useCount: use_count,
});

/** The card behind a link's token or an id, or null if there is none that this person may see. */
export async function fetchCard({ agentId, token }) {
  const [row] = await dataOf(
    token ? supabase.rpc('agent_by_link', { token }) : supabase.rpc('agent_by_id', { agent: agentId }),
  );
  return row ? { ...toCard(row), token } : null;
}

let batch;

/** Signs an agent's avatar. The avatars that appear together, as on a page of cards, share one request. */
export async function avatarUrl({ id, token }) {
  if (!batch || batch.agents.length === AVATARS_PER_REQUEST) {
    const agents = [];
    const reply = new Promise((resolve) => setTimeout(resolve, 10)).then(() => {
      batch = undefined;
      return callFunction('avatars', { agents });
    });
    batch = { agents, reply };
  }
  batch.agents.push({ id, token });
  const { paths } = await batch.reply;
  return paths[id] ? settings.supabaseUrl + paths[id] : null;
}
