import { Buffer } from 'node:buffer';
import { Failure } from '../rules/failure.js';
import { serviceSettings } from '../settings.js';
import { callService } from './call.js';

const SIZES = { '1:1': '1024x1024', '3:4': '768x1024', '16:9': '1024x576' };

// How each format's signature begins once it is in base64.
const TYPES = { iVBOR: 'image/png', '/9j/': 'image/jpeg', UklGR: 'image/webp' };

/** Picture servers read a bar, and one tag, in a prompt as commands. */
const plainPrompt = (prompt) => prompt.replace(/<\/?sd_cpp_extra_args>|\|/gi, ' ');

/** Makes one picture: `{base64, bytes, type}`. Screen the request first. */
export async function generateImage({ prompt, ratio = '1:1', signal }) {
  const { model } = serviceSettings('image');
  const reply = await callService('image', '/v1/images/generations', {
    json: { model, prompt: plainPrompt(prompt), n: 1, size: SIZES[ratio], response_format: 'b64_json' },
    signal,
  });
  const base64 = String(reply?.data?.[0]?.b64_json);
  const type = Object.entries(TYPES).find(([start]) => base64.startsWith(start))?.[1];
  if (!type) throw new Failure('unavailable', 'the image server sent no picture');
  return { base64, bytes: Buffer.from(base64, 'base64'), type };
}
