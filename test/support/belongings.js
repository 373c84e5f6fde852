import { samplePicture } from '../../dev/standin/samplePicture.js';
import { addAgent } from './agents.js';
import { addDeck, render } from './decks.js';
import { draw } from './drawings.js';
import { addFile } from './files.js';
import { call, say } from './functions.js';
import { buyStems, makeSong } from './songs.js';
import { afterJob, dataOf, guest, newId, service } from './stack.js';
import { generateWriting } from './writings.js';

/** Stores a picture in a member's folder of a bucket, and returns its `{id, key}`. */
export async function addPicture(member, bucket) {
  const id = newId();
  const key = `${member.id}/${id}`;
  await dataOf(member.client.storage.from(bucket).upload(key, samplePicture(64, 64), { contentType: 'image/jpeg' }));
  return { id, key };
}

/** Gives a member finished drawings without pictures, "Drawing 1" being the newest. */
export function addDrawings(member, count, fields) {
  const rows = Array.from({ length: count }, (unused, index) => ({
    id: newId(),
    user_id: member.id,
    prompt: `Drawing ${index + 1}`,
    status: 'ready',
    created_at: new Date(Date.now() - index * 60_000),
    ...fields,
  }));
  return dataOf(service.from('image_gens').insert(rows));
}

/** Gives a member one item of each kind in the Library, with all the files that it can have. Oldest first. */
export async function fillLibrary(member) {
  const file = await addFile(member, 'Ferry journeys rose by 12% in 2026.', 'Ferry report.txt');
  const deck = await render(member, (await addDeck(member)).id);
  await call(member.client, 'slides-export', { deckId: deck.id, format: 'pptx' });
  const drawing = await afterJob('image_gens', (await draw(member)).id);
  const song = await makeSong(member);
  await buyStems(member, song);
  const writing = { id: (await generateWriting(member)).id };
  return { file, deck, drawing, song, writing };
}

/** Gives a member a row in every table and an object in every bucket. */
export async function fillAccount(member) {
  const library = await fillLibrary(member);
  const agent = await addAgent(member, { visibility: 'shared', avatar_key: (await addPicture(member, 'avatars')).key });
  const photoId = (await addPicture(member, 'pictures')).id;
  const { threadId } = await say(member, 'Plan my trip', { agentId: agent.id, photoId, fileId: library.file.id });
  const [{ share_token: songToken }] = await dataOf(
    member.client.rpc('set_song_link', { song: library.song.id, shared: true }),
  );
  const [listed] = await dataOf(guest.rpc('search_agents'));
  await dataOf(member.client.rpc('report_agent', { agent: listed.id, reason: 'spam' }));
  return { ...library, agent, threadId, songToken };
}
