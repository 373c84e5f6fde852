import * as z from 'zod';
import { boundedText } from './text.js';

export const DRAWINGS_BUCKET = 'drawings';

/** The database holds the same limits as check constraints. */
export const PROMPT_LIMITS = { min: 1, max: 2000 };
export const RATIOS = ['1:1', '3:4', '16:9'];
export const PICTURE_COUNTS = [1, 2, 3, 4];

export const drawingOrder = z.object({
  prompt: boundedText(PROMPT_LIMITS),
  ratio: z.enum(RATIOS),
  count: z.literal(PICTURE_COUNTS),
});
