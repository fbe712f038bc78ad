import * as z from 'zod';
import { CODE_LENGTH, emailSchema } from './protocol';

/** Exactly `CODE_LENGTH` digits, which spaces or dashes may separate. */
const CODE_PATTERN = new RegExp(`(?:^|\\D)((?:\\d[\\s\\u2010-\\u2015-]*){${CODE_LENGTH - 1}}\\d)(?!\\d)`);
/** Mail apps copy these zero-width and direction marks along with the text. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

function normalizePastedText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '');
}

/** The code within typed or pasted `text`, or null if it holds none. */
function extractCode(text: string): string | null {
  return CODE_PATTERN.exec(normalizePastedText(text))?.[1]?.replace(/\D/g, '') ?? null;
}

export const emailFormSchema = z.object({
  email: z
    .string()
    .transform((text) => emailSchema.safeParse(normalizePastedText(text)).data)
    .pipe(z.string('Enter one email address, such as name@example.com')),
});

export const codeFormSchema = z.object({
  code: z
    .string()
    .transform(extractCode)
    .pipe(z.string(`Enter the ${CODE_LENGTH} digits from the email`)),
});
