import type { PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { BookListScreen } from '../screens/bookList/BookListScreen';
import { useStackOptions } from './useStackOptions';

export type BooksStackParams = {
  BookList: undefined;
};

export const booksPaths: PathConfigMap<BooksStackParams> = {
  BookList: 'books',
};

const Stack = createNativeStackNavigator<BooksStackParams>();

export function BooksStack() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen
        name="BookList"
        component={BookListScreen}
        options={{ title: t('tabs.bookList') }}
      />
    </Stack.Navigator>
  );
}
