import type { PathConfigMap } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import type { BookFilter } from '../features/bookList/filterBooks';
import type { SortOrder } from '../features/bookList/sortBooks';
import { AddBookScreen } from '../screens/bookList/AddBookScreen';
import { BookListScreen } from '../screens/bookList/BookListScreen';
import { EditBookScreen } from '../screens/bookList/EditBookScreen';
import { ImportListScreen } from '../screens/listImport/ImportListScreen';
import { useStackOptions } from './useStackOptions';

export type BooksStackParams = {
  BookList: { filter?: BookFilter; sort?: SortOrder } | undefined;
  AddBook: { title?: string } | undefined;
  EditBook: { bookId: string };
  ImportList: undefined;
};

export type BooksScreenProps<Name extends keyof BooksStackParams> = NativeStackScreenProps<
  BooksStackParams,
  Name
>;

export const booksPaths: PathConfigMap<BooksStackParams> = {
  BookList: 'books',
  AddBook: 'books/new',
  EditBook: 'books/:bookId',
  ImportList: 'books/import',
};

const Stack = createNativeStackNavigator<BooksStackParams>();

export function BooksStack() {
  const { t } = useTranslation(['bookList', 'common']);
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen
        name="BookList"
        component={BookListScreen}
        options={{ title: t('common:tabs.bookList') }}
      />
      <Stack.Screen name="AddBook" component={AddBookScreen} options={{ title: t('addBook') }} />
      <Stack.Screen name="EditBook" component={EditBookScreen} options={{ title: t('editBook') }} />
      <Stack.Screen
        name="ImportList"
        component={ImportListScreen}
        options={{ title: t('menu.import') }}
      />
    </Stack.Navigator>
  );
}
