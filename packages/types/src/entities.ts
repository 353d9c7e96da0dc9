import { z } from 'zod';

export const MAX_TITLE_LENGTH = 200;
export const MAX_AUTHOR_LENGTH = 120;
export const MAX_NAME_LENGTH = 60;

/** Parents precede their children. */
export const entityNameSchema = z.enum(['wantedBook', 'library', 'shelf', 'ownedBook']);
export type EntityName = z.infer<typeof entityNameSchema>;

/** PostgreSQL stores neither U+0000 nor an unpaired surrogate. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Cs}/u.test(text);
}

function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength).refine(isStorableText, 'Contains an invalid character');
}

// An offset can move a time past year 9999, where ISO strings no longer sort by time.
const MAX_TIME_MS = Date.UTC(9999, 0, 1);

function normalizeTime(time: string): string {
  return new Date(Math.min(Math.max(0, Date.parse(time)), MAX_TIME_MS)).toISOString();
}

export const idSchema = z.uuid().toLowerCase();
export const timeSchema = z.iso.datetime({ offset: true, abort: true }).overwrite(normalizeTime);

const title = createTextSchema(MAX_TITLE_LENGTH).min(1);
const author = createTextSchema(MAX_AUTHOR_LENGTH).nullable();
const name = createTextSchema(MAX_NAME_LENGTH).min(1);
const deleted = z.boolean();

/** The fields that a client may write, all optional. */
export const writableFieldSchemas = {
  wantedBook: z
    .strictObject({
      title,
      author,
      active: z.boolean(),
      lastFoundAt: timeSchema.nullable(),
      createdAt: timeSchema,
      deleted,
    })
    .partial(),
  // A client can end sharing but never start it.
  library: z
    .strictObject({ name, shared: z.literal(false), createdAt: timeSchema, deleted })
    .partial(),
  shelf: z.strictObject({ libraryId: idSchema, name, position: z.int(), deleted }).partial(),
  ownedBook: z
    .strictObject({
      shelfId: idSchema,
      libraryId: idSchema,
      title,
      author,
      addedAt: timeSchema,
      deleted,
    })
    .partial(),
};

export type WritableFields<Entity extends EntityName> = z.infer<
  (typeof writableFieldSchemas)[Entity]
>;

/** Creates or updates one row. `fields` holds only what changes. */
export type RowChange = {
  [Entity in EntityName]: { entity: Entity; entityId: string; fields: WritableFields<Entity> };
}[EntityName];

// Rows are validated when written, so the schemas that read them check types only.
const bookShape = {
  id: z.string(),
  title: z.string(),
  author: z.string().nullable(),
  normTitle: z.string(),
};

export const wantedBookSchema = z.object({
  ...bookShape,
  /** The stored flag. `splitByCapacity` decides whether the book is searched. */
  active: z.boolean(),
  /** The stamp of `active`, which gives the activation order. */
  activeChangedAt: z.string(),
  /** When the server deactivated the book for lack of capacity. Any later toggle clears it. */
  deactivatedAt: z.string().nullable(),
  lastFoundAt: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type WantedBook = z.infer<typeof wantedBookSchema>;

export const librarySchema = z.object({
  id: z.string(),
  name: z.string(),
  shared: z.boolean(),
  shareToken: z.string().nullable(),
  createdAt: z.string(),
});
export type Library = z.infer<typeof librarySchema>;

export const shelfSchema = z.object({
  id: z.string(),
  libraryId: z.string(),
  name: z.string(),
  position: z.number(),
});
export type Shelf = z.infer<typeof shelfSchema>;

export const ownedBookSchema = z.object({
  ...bookShape,
  shelfId: z.string(),
  libraryId: z.string(),
  addedAt: z.string(),
});
export type OwnedBook = z.infer<typeof ownedBookSchema>;
