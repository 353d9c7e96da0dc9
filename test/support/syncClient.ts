import type { WritableFields } from '@spinehound/types';
import type { AppInstance } from '../../dev/simulation/AppInstance';

type BookFields = WritableFields<'wantedBook'>;

export function editBook(app: AppInstance, entityId: string, fields: BookFields): Promise<void> {
  return app.session.saveChanges([{ entity: 'wantedBook', entityId, fields }]);
}

export async function addBook(
  app: AppInstance,
  title: string,
  fields?: BookFields,
): Promise<string> {
  const id = app.session.createId();
  await editBook(app, id, { title, ...fields });
  return id;
}

export function addBooks({ session }: AppInstance, titles: string[]): Promise<void> {
  return session.saveChanges(
    titles.map((title) => ({
      entity: 'wantedBook',
      entityId: session.createId(),
      fields: { title },
    })),
  );
}

export function listTitles(app: AppInstance): string[] {
  return app.state.wantedBooks.map((book) => book.title).sort();
}
