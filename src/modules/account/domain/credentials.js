import * as z from 'zod';
import { boundedText, countChars } from '#rules/text';

export const NAME_LIMITS = { min: 1, max: 64 };
export const PASSWORD_LIMITS = { min: 8 };
// Supabase hashes with bcrypt, which takes no more than this.
const PASSWORD_MOST_BYTES = 72;

const email = z.string().trim().min(1, 'required').pipe(z.email('email'));

const newPassword = z
  .string()
  .refine((value) => countChars(value) >= PASSWORD_LIMITS.min, 'too_short')
  .refine((value) => new TextEncoder().encode(value).length <= PASSWORD_MOST_BYTES, 'password_too_long');

/** What each way of getting in asks for. */
export const WAYS_IN = {
  password: z.object({ email, password: z.string().min(1, 'required') }),
  create: z.object({ email, password: newPassword }),
  code: z.object({ email }),
};

/** People paste codes with spaces, and type them on keyboards with wide digits. */
export const codeForm = z.object({
  code: z
    .string()
    .transform((value) => value.normalize('NFKC').replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{6,10}$/, 'code')),
});

export const nameForm = z.object({ displayName: z.string().trim().pipe(boundedText(NAME_LIMITS)) });

export const passwordForm = z.object({ password: newPassword });
