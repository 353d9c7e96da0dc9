import { z } from 'zod';

export const shareLinkSchema = z.object({ token: z.string(), url: z.string() });
export type ShareLink = z.infer<typeof shareLinkSchema>;

const sharedBookSchema = z.object({ title: z.string(), author: z.string().nullable() });

export const sharedLibrarySchema = z.object({
  name: z.string(),
  shelves: z.array(z.object({ name: z.string(), books: z.array(sharedBookSchema) })),
});
export type SharedLibrary = z.infer<typeof sharedLibrarySchema>;
