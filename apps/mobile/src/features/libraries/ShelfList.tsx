import { FlashList } from '@shopify/flash-list';
import type { BookValues } from '@spinehound/logic';
import { useMemo, type ReactNode } from 'react';
import { LIST_PROPS } from '../../components/listProps';
import { listStyles } from './listStyles';
import { OwnedBookRow } from './OwnedBookRow';
import { ShelfHeader } from './ShelfHeader';

/** The rows of a shared library have no ids. */
interface ListedShelf {
  id?: string;
  name: string;
  books: readonly (BookValues & { id?: string })[];
}

type ListItem<Shelf extends ListedShelf> =
  { type: 'shelf'; row: Shelf } | { type: 'book'; row: Shelf['books'][number] };

interface Props<Shelf extends ListedShelf> {
  shelves: readonly Shelf[];
  renderShelfActions?: (shelf: Shelf) => ReactNode;
  /** The list is read-only without it. */
  onEditBook?: (book: Shelf['books'][number]) => void;
}

function flattenShelves<Shelf extends ListedShelf>(shelves: readonly Shelf[]): ListItem<Shelf>[] {
  const items: ListItem<Shelf>[] = [];
  for (const shelf of shelves) {
    items.push({ type: 'shelf', row: shelf });
    for (const book of shelf.books) items.push({ type: 'book', row: book });
  }
  return items;
}

/** One virtualized list of shelves, each followed by its books. */
export function ShelfList<Shelf extends ListedShelf>({
  shelves,
  renderShelfActions,
  onEditBook,
}: Props<Shelf>) {
  const items = useMemo(() => flattenShelves(shelves), [shelves]);

  function renderItem({ item }: { item: ListItem<Shelf> }) {
    if (item.type === 'book') {
      return <OwnedBookRow book={item.row} onEdit={onEditBook && (() => onEditBook(item.row))} />;
    }
    const { name, books } = item.row;
    return (
      <ShelfHeader name={name} bookCount={books.length} actions={renderShelfActions?.(item.row)} />
    );
  }

  return (
    <FlashList
      {...LIST_PROPS}
      contentContainerStyle={listStyles.content}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item, index) => item.row.id ?? String(index)}
      getItemType={(item) => item.type}
      // With no control inside it, a keyboard can scroll the list only if the list takes focus.
      tabIndex={onEditBook ? undefined : 0}
    />
  );
}
