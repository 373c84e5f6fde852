import * as z from 'zod';
import { boundedText } from './text.js';

export const WRITING_ACTIONS = ['rewrite', 'continue', 'expand', 'shorten', 'summarize'];

/** The database holds the same limits as check constraints. */
export const WRITING_LIMITS = { min: 1, max: 50000 };
export const WRITING_TITLE_CHARS = 80;

export const writingText = boundedText(WRITING_LIMITS);

/** What may be typed into a template's form. A field that is left out counts as blank. */
export const fieldsOf = (template) =>
  z.object(Object.fromEntries(template.fields.map(({ name, limits }) => [name, boundedText(limits).prefault('')])));
