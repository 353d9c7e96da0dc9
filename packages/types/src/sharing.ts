import { z } from 'zod';

/** The error code of a 404 response for a share link that is revoked or never existed. */
export const NOT_SHARED_CODE = 'not_shared';

export const shareLinkSchema = z.object({ token: z.string(), url: z.string() });
export type ShareLink = z.infer<typeof shareLinkSchema>;

const sharedBookSchema = z.object({ title: z.string(), author: z.string().nullable() });

export const sharedLibrarySchema = z.object({
  name: z.string(),
  shelves: z.array(z.object({ name: z.string(), books: z.array(sharedBookSchema) })),
});
export type SharedLibrary = z.infer<typeof sharedLibrarySchema>;
