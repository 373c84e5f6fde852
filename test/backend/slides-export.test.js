import { addDeck, readPptx, READY, render, writtenSlides } from '../support/decks.js';
import { call } from '../support/functions.js';
import { dataOf, newMember } from '../support/stack.js';

let ann;
beforeAll(async () => (ann = await newMember()));

const exportAs = (format, deck) => call(ann.client, 'slides-export', { deckId: deck.id, format });

async function fileOf(format, deck) {
  const { key } = (await exportAs(format, deck)).result;
  return Buffer.from(await (await dataOf(ann.client.storage.from('decks').download(key))).arrayBuffer());
}

test.each(['outline', 'rendering', 'failed'])('a deck is not exported from the status %s', async (status) => {
  const deck = await addDeck(ann, undefined, { ...READY, status });
  expect((await exportAs('pptx', deck)).code).toBe('deck_not_ready');
});

test('both files have every slide, picture and source, and text stays text', async () => {
  const odd = { title: `R&D </a:t> "quotes" &amp; 'more' $&`, bullets: ['毛利率 < 45%', '<![CDATA[ (a) \\ ]]>'] };
  const deck = await render(ann, (await addDeck(ann, [...writtenSlides(4), odd])).id);
  const sources = deck.slides.map(({ id }) => deck.pictures[id].source?.url);

  expect(readPptx(await fileOf('pptx', deck))).toEqual(
    deck.slides.map(({ title, bullets }, at) => ({
      title,
      bullets,
      pictures: 1,
      notes: sources[at] ? `Picture: ${sources[at]}` : '',
    })),
  );

  const pdf = (await fileOf('pdf', deck)).toString('latin1');
  expect([pdf.match(/\/Type \/Page\n/g).length, pdf.match(/\/DCTDecode/g).length]).toEqual([5, 5]);
  expect(pdf.match(/(?<=\/URI \()[^)]+/g)).toEqual(sources.filter(Boolean));
});

test('control and invisible characters from pasted text break neither file', async () => {
  const pasted = { title: 'Line\u000bbreak\u0001and\ttab', bullets: ['soft\u00adhyphen\u200b'] };
  const deck = await addDeck(ann, [pasted, { title: '\u0007' }, ...writtenSlides(3)], READY);
  expect(readPptx(await fileOf('pptx', deck))[0].title).toBe('Line break and tab');
  expect((await fileOf('pdf', deck)).toString('latin1', 0, 5)).toBe('%PDF-');
});

test('a character that no font has is named for a PDF, and kept in a PPT', async () => {
  const deck = await addDeck(ann, [...writtenSlides(4), { title: 'Hello 你好', bullets: ['שש 🦜'] }], READY);
  expect((await exportAs('pdf', deck)).result).toEqual({ unprintable: { page: 5, characters: ['ש', '🦜'] } });
  expect(readPptx(await fileOf('pptx', deck))[4].bullets).toEqual(['שש 🦜']);
});
