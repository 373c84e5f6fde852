import { Failure } from '../rules/failure.js';

const REFUSAL_MARKER = '[[DECLINED]]';
const THINK_OPEN = '<think>';
const THINK_CLOSE = '</think>';

/** Open model servers refuse in ordinary prose, so every text request carries this. */
export const REFUSAL_RULE = `If you must decline a request, reply with only ${REFUSAL_MARKER} and nothing else.`;

/**
 * Filters the opening of a model's text, which may arrive cut anywhere: inline reasoning is dropped, and the refusal
 * marker throws. `push(piece)` and `end()` return the text that is safe to show. Text is held back only while it
 * could still be one of the two.
 */
export function openingFilter() {
  let held = '';
  let state = 'opening';

  function push(piece) {
    if (state === 'open') return piece;
    held += piece;
    if (state === 'thinking') {
      const close = held.indexOf(THINK_CLOSE);
      if (close < 0) {
        held = held.slice(-THINK_CLOSE.length);
        return '';
      }
      held = held.slice(close + THINK_CLOSE.length);
      state = 'opening';
    }
    held = held.trimStart();
    if (held.startsWith(REFUSAL_MARKER)) throw new Failure('refused');
    if (held.startsWith(THINK_OPEN)) {
      state = 'thinking';
      return push('');
    }
    if (THINK_OPEN.startsWith(held) || REFUSAL_MARKER.startsWith(held)) return '';
    state = 'open';
    return held;
  }

  return { push, end: () => (state === 'opening' ? held : '') };
}
