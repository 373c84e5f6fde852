import { SLIDE_TEMPLATES } from '#rules/slideTemplates';

export const STEPS = ['topic', 'options', 'outline', 'template', 'preview'];

/** Where a deck opens on a device that has not worked on it. */
export const stepOf = (deck) => (deck.status === 'outline' ? 'outline' : 'preview');

/** Every template as `{id, suggested}`, beginning with those that suit an occasion best. */
export function templatesFor(occasion) {
  const ranked = Object.entries(SLIDE_TEMPLATES).map(([id, { suits }]) => ({ id, rank: suits.indexOf(occasion) }));
  return ranked
    .sort((a, b) => (a.rank < 0) - (b.rank < 0) || a.rank - b.rank)
    .map(({ id, rank }) => ({ id, suggested: rank >= 0 }));
}
