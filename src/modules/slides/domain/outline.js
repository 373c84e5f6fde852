// While an outline is edited, each bullet is `{id, text}`, so that it keeps its field as it moves.
import { deckText } from '#rules/deck';
import { problemWith } from '#rules/text';

export const toEditable = (slides) =>
  slides.map((slide) => ({ ...slide, bullets: slide.bullets.map((text, at) => ({ id: String(at), text })) }));

/** A slide as it is saved: without the bullets that were left blank. */
export const toSaved = (slide) => ({
  ...slide,
  bullets: slide.bullets.map(({ text }) => text).filter((text) => text.trim()),
});

export const titleProblem = ({ title }) => problemWith(deckText.title, title);
export const bulletProblem = ({ text }) => (text.trim() ? problemWith(deckText.bullet, text) : undefined);
export const needsMending = (slide) => Boolean(titleProblem(slide)) || slide.bullets.some(bulletProblem);

export const without = (items, id) => items.filter((item) => item.id !== id);
export const changed = (items, id, change) => items.map((item) => (item.id === id ? { ...item, ...change } : item));

export function moved(items, from, to) {
  const others = without(items, items[from].id);
  return [...others.slice(0, to), items[from], ...others.slice(to)];
}
