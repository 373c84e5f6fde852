import { dataOf, newId, service } from './stack.js';

/** Gives a member a thread of finished turns, "Question n" and "Answer n", and returns its id. */
export async function addThread(member, turns, { title = 'A long chat', filler = '' } = {}) {
  const id = newId();
  await dataOf(service.from('threads').insert({ id, user_id: member.id, title }));
  const messages = Array.from({ length: turns }, (_, index) => index + 1).flatMap((turn) =>
    [
      { role: 'user', text: `Question ${turn}` },
      { role: 'assistant', text: `Answer ${turn}${filler}` },
    ].map((message, side) => ({ ...message, thread_id: id, turn, created_at: new Date(2 * turn + side) })),
  );
  await dataOf(service.from('messages').insert(messages));
  return id;
}
