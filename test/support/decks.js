import { parseXml } from '@rgrove/parse-xml';
import { strFromU8, unzipSync } from 'fflate';
import { call } from './functions.js';
import { afterJob, dataOf, newId, service } from './stack.js';

/** `count` slides as a model writes them. */
export const writtenSlides = (count) =>
  Array.from({ length: count }, (_, at) => ({
    title: `Point ${at + 1}`,
    bullets: [`Reason ${at + 1}`],
    scene: `scene ${at + 1}`,
  }));

/** Gives a member a deck without asking the model, and returns its row. */
export function addDeck(member, slides = writtenSlides(5), fields = {}) {
  const outline = slides.map((slide) => ({ id: newId(), bullets: [], scene: '', ...slide }));
  const row = { id: newId(), user_id: member.id, slides: outline, ...fields };
  return dataOf(service.from('decks').insert(row).select().single());
}

/** For `addDeck`: a deck that can be exported, without pictures. */
export const READY = { status: 'ready', template_id: 'boardroom' };

export const startRendering = (member, deckId, templateId = 'boardroom') =>
  call(member.client, 'slides', { action: 'render', deckId, templateId });

/** A deck's row once its pictures have been looked for. */
export async function render(member, deckId) {
  const { code } = await startRendering(member, deckId);
  if (code) throw new Error(code);
  return afterJob('decks', deckId);
}

const within = (node, name) =>
  (node.children ?? []).flatMap((child) => (child.name === name ? [child] : within(child, name)));

/** Each slide of a .pptx as `{title, bullets, pictures, notes}`, in the order in which it is shown. */
export function readPptx(bytes) {
  const files = unzipSync(new Uint8Array(bytes));
  const xml = (path) => parseXml(strFromU8(files[`ppt/${path}`]));
  const links = within(xml('_rels/presentation.xml.rels'), 'Relationship').map(({ attributes }) => attributes);

  function placeholder(path, type) {
    const shape = within(xml(path), 'p:sp').find((each) => within(each, 'p:ph')[0]?.attributes.type === type);
    return within(shape ?? {}, 'a:t').map(({ text }) => text);
  }

  return within(xml('presentation.xml'), 'p:sldId').map(({ attributes }) => {
    const path = links.find(({ Id }) => Id === attributes['r:id']).Target;
    return {
      title: placeholder(path, 'title').join(''),
      bullets: placeholder(path, 'body'),
      pictures: within(xml(path), 'p:pic').length,
      notes: placeholder(path.replaceAll('slide', 'notesSlide'), 'body').join(''),
    };
  });
}
