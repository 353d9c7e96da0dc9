import type { z } from 'zod';

/** Returns null when `text` is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Node decodes both the standard and the URL-safe base64 alphabet. */
export function parseBase64Json<Value>(base64: string, schema: z.ZodType<Value>): Value | null {
  return parseJson(Buffer.from(base64, 'base64').toString(), schema);
}
