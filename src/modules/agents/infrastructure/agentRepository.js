import { objectKey } from '#rules/storage';
import { avatarIdOf, toCard } from '@/shared/lib/agentCards';
import { uploadPicture } from '@/shared/lib/storage';
import { dataOf, ignoreDuplicate, supabase } from '@/shared/lib/supabase';

export const OWN_PER_PAGE = 20;

const toAgent = (row) => ({
  ...toCard(row),
  role: row.role,
  visibility: row.visibility,
  shareToken: row.share_token,
  revision: row.revision,
});

const onlyOne = (rows) => (rows?.[0] ? toAgent(rows[0]) : null);

const toRevision = ({ revision, created_at, content: { avatar_key, ...text } }) => ({
  revision,
  savedAt: created_at,
  fields: { ...text, avatarId: avatarIdOf(avatar_key) },
});

const table = () => supabase.from('agents');

/** One member's own agents. */
export function ownAgents(member) {
  const toRow = ({ avatarId, ...rest }) => ({ ...rest, avatar_key: avatarId && objectKey(member, avatarId) });

  return {
    async list(skip) {
      const page = table()
        .select()
        .order('updated_at', { ascending: false })
        .order('id')
        .range(skip, skip + OWN_PER_PAGE - 1);
      return (await dataOf(page)).map(toAgent);
    },

    find: async (id) => onlyOne(await dataOf(table().select().eq('id', id))),

    /** Null if the id is already taken. */
    insert: async (id, fields) =>
      onlyOne(
        await dataOf(
          table()
            .insert({ id, ...toRow(fields) })
            .select(),
        ).catch(ignoreDuplicate),
      ),

    /** Null if the agent is gone, or has moved on from a given `revision`. */
    update: async (id, fields, revision) =>
      onlyOne(
        await dataOf(
          table()
            .update(toRow(fields))
            .match(revision ? { id, revision } : { id })
            .select(),
        ),
      ),

    remove: (id) => dataOf(table().delete().eq('id', id)),

    resetLink: (agent) => dataOf(supabase.rpc('reset_agent_link', { agent })),

    async revisions(id) {
      const newestFirst = supabase
        .from('agent_revisions')
        .select()
        .eq('agent_id', id)
        .order('revision', { ascending: false });
      return (await dataOf(newestFirst)).map(toRevision);
    },

    storeAvatar: ({ id, uri }) => uploadPicture('avatars', objectKey(member, id), uri),
  };
}
