import { guardedFetch } from '../fetchGuard.js';
import { generateImage } from '../providers/images.js';
import { screenRequest } from '../providers/model.js';
import { searchResults, toSource } from '../providers/search.js';
import { Failure } from '../rules/failure.js';
import { webAddress } from '../rules/links.js';
import { slideJpeg, suitsSlide } from './jpeg.js';

const MOST_BYTES = 5 * 1024 * 1024;
const MOST_TRIES = 5;

function toCandidate(result) {
  // Some engines leave the scheme out of a picture's address.
  const address = webAddress(String(result.img_src).replace(/^\/\//, 'https://'))?.href;
  const sides = String(result.resolution).match(/\d+/g)?.map(Number);
  const { title, url } = toSource(result);
  return address && (sides?.length !== 2 || suitsSlide(...sides)) ? [{ title, url, address }] : [];
}

/**
 * The first usable picture that a search finds, with the page that it is on as its `source`.
 * The search goes on from the address `after`. It skips the addresses in the set `taken`, and adds those that it tries.
 */
export async function findPicture({ scene, after, taken, signal }) {
  const found = (await searchResults(scene, { categories: 'images', signal })).flatMap(toCandidate);
  const start = found.findLastIndex(({ address }) => address === after) + 1;
  let tries = 0;
  for (const source of [...found.slice(start), ...found.slice(0, start)]) {
    if (taken.has(source.address)) continue;
    taken.add(source.address);
    try {
      return { ...slideJpeg((await guardedFetch(source.address, { maxBytes: MOST_BYTES })).bytes), source };
    } catch {
      tries += 1;
      if (tries === MOST_TRIES || signal?.aborted) break;
    }
  }
  throw new Failure('no_picture');
}

export async function drawPicture({ scene, signal }) {
  await screenRequest('a picture', scene, signal);
  const prompt = `${scene}. A clean picture for a presentation slide, with one centred subject and no text.`;
  return slideJpeg((await generateImage({ prompt, ratio: '3:4', signal })).bytes);
}
