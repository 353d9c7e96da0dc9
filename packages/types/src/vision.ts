import { z } from 'zod';

/** Fractions of the upright image, with the origin at its top left. */
export const boxSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });
export type Box = z.infer<typeof boxSchema>;

/** Fractions of the upright image, like `Box`. */
export const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

/** The outline of a book, which may lean: top left, top right, bottom right, bottom left. */
export const cornersSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);
export type Corners = z.infer<typeof cornersSchema>;

export const spineReadSchema = z.object({
  text: z.string(),
  /** The parts of `text` that are typeset apart, such as the title and the author. */
  lines: z.array(z.string()),
  /** The bounding box of `corners`, clipped to the image. */
  box: boxSchema,
  corners: cornersSchema,
  source: z.enum(['onDevice', 'cloud']),
});
export type SpineRead = z.infer<typeof spineReadSchema>;

/** The response of `POST /vision/spines`. */
export const spinesResponseSchema = z.array(spineReadSchema);

/** Photos are downscaled to this many pixels on the long edge. */
export const MAX_PHOTO_EDGE = 2048;
export const MAX_PHOTOS_PER_SCAN = 10;

export interface ScanSession {
  id: string;
  source: 'camera' | 'photo';
  /** ISO 8601. */
  startedAt: string;
  matches: { wantedBookId: string; confidence: number; imageIndex?: number }[];
}
