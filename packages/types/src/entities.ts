import { z } from 'zod';

export const MAX_TITLE_LENGTH = 200;
export const MAX_AUTHOR_LENGTH = 120;
export const MAX_NAME_LENGTH = 60;

export const entityNameSchema = z.enum(['wantedBook', 'library', 'shelf', 'ownedBook']);
export type EntityName = z.infer<typeof entityNameSchema>;
