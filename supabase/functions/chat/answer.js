import { converse } from '../_shared/answer/converse.js';
import { eventStream } from '../_shared/http.js';
import { storeObject } from '../_shared/storage.js';
import { fileBriefing, PHOTO_BRIEFING, withPhoto } from './attachments.js';
import { researchBlocks } from './research.js';
import { searchWeb } from './search.js';
import { beginTurn, recordAnswer } from './turn.js';

/** Answers a turn that `beginTurn` opened, drawing on its photo, its thread's file and, in a search `mode`, the web. */
async function answerTurn({ member, agent, file, history, question, mode, emit, signal }) {
  const messages = await withPhoto(member, [...history, question]);
  const fromFile = file && (await fileBriefing(member, file.id, messages));
  const found = mode === 'off' ? undefined : await searchWeb({ mode, messages, emit, signal });

  const answer = await converse({
    agent,
    messages,
    briefings: [fromFile, found?.briefing, question.photoId && PHOTO_BRIEFING].filter(Boolean),
    sources: found?.sources,
    showPicture: async (image) => emit('picture', { id: (await storeObject('pictures', member, image)).id }),
    emit,
    signal,
  });

  if (mode !== 'research') return;
  emit('activity', { kind: 'arranging' });
  for (const block of await researchBlocks({ report: answer, findings: found.findings, signal })) emit('block', block);
}

/** Stores a member's question, and replies with its answer as events. */
export async function streamTurn(member, body) {
  const { answerId, turn, ...context } = await beginTurn(member, body);
  return eventStream(async (send) => {
    send('start', { answerId, turn });
    await recordAnswer(answerId, send, (emit, signal) =>
      answerTurn({ ...context, member, mode: body.searchMode, emit, signal }),
    );
  });
}
