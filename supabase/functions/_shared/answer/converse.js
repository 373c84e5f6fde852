import * as z from 'zod';
import { report } from '../http.js';
import { alternating } from '../prompting.js';
import { complete, jsonSchemaOf, parseReply } from '../providers/model.js';
import { Failure } from '../rules/failure.js';
import { instructionsFor } from './instructions.js';
import { TOOLS } from './tools.js';

const MOST_TOOL_ROUNDS = 4;
const MOST_CALLS_PER_ROUND = 3;

const offer = ({ name, description, input }) => ({
  type: 'function',
  function: { name, description, parameters: jsonSchemaOf(input) },
});

function sourceList(found, emit) {
  const sources = [...found];
  function cite(source) {
    if (!sources.some(({ url }) => url === source.url)) {
      sources.push(source);
      emit('sources', { sources: [...sources] });
    }
    return sources.findIndex(({ url }) => url === source.url) + 1;
  }
  return { sources, cite };
}

/** Runs one call. A failure is shown to the person and told to the model, which answers without the tool. */
async function runCall(call, tools, turn) {
  const tool = tools.find(({ name }) => name === call.name);
  if (!tool) return 'You have no such tool. Answer without it.';
  turn.emit('activity', { kind: tool.ability });
  try {
    return await tool.run(parseReply(call.arguments, tool.input), turn);
  } catch (error) {
    const code = report(error);
    if (code === 'refused' || turn.signal?.aborted) throw error;
    turn.emit('block', { type: 'tool_failure', ability: tool.ability, code });
    const hint = error.cause instanceof z.ZodError ? z.prettifyError(error.cause) : code;
    return `The tool failed (${hint}). Tell the person, and do not make up its result.`;
  }
}

/**
 * Answers the last of `messages` as `agent` (or as Castlark itself), emitting the events that `withEvent` reads.
 * Real and trial chats both come through here, so a trial shows what the saved agent will do.
 * The model reads the `briefings` just before that message; `sources` are the ones that they number.
 * Resolves to the text that closes the answer.
 */
export async function converse({ agent, messages, briefings = [], sources = [], emit, showPicture, signal }) {
  const switchedOn = TOOLS.filter(({ ability }) => agent?.abilities.includes(ability));
  const turn = { messages, emit, showPicture, signal, ...sourceList(sources, emit) };
  const briefed = messages.toSpliced(-1, 0, ...briefings.map((text) => ({ role: 'user', text })));
  const prompt = [{ role: 'system', content: instructionsFor(agent) }, ...alternating(briefed)];
  let gap = '';

  for (let round = 0; round <= MOST_TOOL_ROUNDS; round += 1) {
    const tools = round < MOST_TOOL_ROUNDS ? switchedOn : [];
    const { text, toolCalls } = await complete({
      messages: prompt,
      tools: tools.length > 0 ? tools.map(offer) : undefined,
      signal,
      onText(piece) {
        emit('delta', { text: gap + piece });
        gap = '';
      },
    });
    if (toolCalls.length === 0) return text;
    if (text) gap = '\n\n';

    const calls = toolCalls.slice(0, MOST_CALLS_PER_ROUND);
    prompt.push({
      role: 'assistant',
      content: text,
      tool_calls: calls.map(({ id, ...called }) => ({ id, type: 'function', function: called })),
    });
    for (const call of calls) {
      prompt.push({ role: 'tool', tool_call_id: call.id, content: await runCall(call, tools, turn) });
    }
    emit('activity', { kind: 'writing' });
  }
  throw new Failure('tool_loop');
}
