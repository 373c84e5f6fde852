import * as z from 'zod';
import { fileContext } from '../_shared/fileText.js';
import { quoted, QUOTED_RULE } from '../_shared/prompting.js';
import { completeObject } from '../_shared/providers/model.js';
import { DECK_LIMITS } from '../_shared/rules/deck.js';
import { oneLine } from '../_shared/rules/text.js';

const OCCASION_WORDS = {
  report: 'a work report: results first, then causes and next steps',
  launch: 'a product launch: the problem, the product, its benefits, and how to get it',
  pitch: 'a pitch: the opportunity, the evidence, and what is asked for',
  lesson: 'a lesson: one idea at a time, with examples and a recap',
  conference: 'a conference talk: the question, the method, the findings, and what follows',
  celebration: 'a celebration: warm and light, with highlights and thanks',
};

const line = ({ max }) => z.string().trim().max(max);

const slideSchema = z.object({
  title: line(DECK_LIMITS.title).min(1),
  bullets: z.array(line(DECK_LIMITS.bullet)).max(DECK_LIMITS.bullets.most),
  scene: line(DECK_LIMITS.scene),
});

const instructions = ({ pages, occasion }) =>
  [
    `Write the outline of a slide deck with exactly ${pages} slides, for ${OCCASION_WORDS[occasion]}.`,
    "The first slide is the cover: the deck's title, and one bullet as its subtitle. The last slide closes the talk.",
    'Every other slide makes one point, with a title of at most 8 words and 3 to 5 bullets of at most 15 words each.',
    'Write plain text without Markdown, numbering or emoji, in the language of the request, or else of the document.',
    'Suit the words to the audience. Keep to the facts of a document if there is one, and never invent figures.',
    '"scene" is a few English words for a photograph that would suit the slide.',
    QUOTED_RULE,
  ].join('\n');

async function documentText(member, { fileId, request }) {
  const { name, intro, keyPoints, passages } = await fileContext(member, fileId, request);
  return quoted([name, intro, ...keyPoints, ...passages].join('\n\n'));
}

/** The slides for a brief. `onProgress` is told what share of them has been written. */
export async function writeOutline(member, brief, onProgress) {
  const content = [
    `Request: ${brief.request.trim() || 'Present this document.'}`,
    `Audience: ${brief.audience.trim() || 'general'}`,
    ...(brief.fileId ? [`Document:\n${await documentText(member, brief)}`] : []),
  ].join('\n\n');

  const { slides } = await completeObject({
    name: 'deck',
    schema: z.object({ slides: z.array(slideSchema).length(brief.pages) }),
    system: instructions(brief),
    messages: [{ role: 'user', content }],
    onPartial: (partial) => onProgress(Math.min(1, partial.slides.length / (brief.pages + 1))),
  });
  return slides.map(({ title, bullets, scene }) => ({
    id: crypto.randomUUID(),
    title: oneLine(title),
    bullets: bullets.map(oneLine).filter(Boolean),
    scene,
  }));
}
