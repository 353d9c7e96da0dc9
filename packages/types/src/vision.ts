import { z } from 'zod';

/** Fractions of the upright image, with the origin at its top left. */
export const boxSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });
export type Box = z.infer<typeof boxSchema>;
