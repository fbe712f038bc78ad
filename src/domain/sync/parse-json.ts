import type * as z from 'zod';

/** Returns null when `text` is not JSON that matches `schema`. */
export function parseJson<T>(schema: z.ZodType<T>, text: string | null): T | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
