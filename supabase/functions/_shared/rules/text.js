import * as z from 'zod';

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
// With the `u` flag the range matches only a surrogate that has no partner.
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;

/** Length in code points, as Postgres counts it. */
export const countChars = (value) => value.length - (value.match(SURROGATE_PAIR)?.length ?? 0);

/** The first `most` code points of a text that we derive or quote. What a person typed is never cut. */
export const firstChars = (value, most) => [...value.slice(0, most * 2)].slice(0, most).join('');

/** Drops what Postgres cannot hold from the text of an outside server. */
export const storable = (value) => value.replace(UNSTORABLE, '');

export const oneLine = (value) => value.replace(/\s+/g, ' ').trim();

/** A text of `min` to `max` characters. Each message is a key under the app's `problems` texts. */
export const boundedText = ({ min = 0, max }) =>
  z
    .string()
    .refine((value) => min === 0 || value.trim() !== '', { error: 'required', abort: true })
    .refine((value) => countChars(value.trim()) >= min, { error: 'too_short', abort: true })
    .refine((value) => countChars(value) <= max, { error: 'too_long', abort: true })
    .refine((value) => storable(value) === value, { error: 'unstorable' });

/** The first thing that a schema finds wrong with a value, or undefined. */
export const problemWith = (schema, value) => schema.safeParse(value).error?.issues[0].message;
