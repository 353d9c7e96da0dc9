import { useRootNavigation } from '../../navigation/useRootNavigation';

export function useOpenBookList(): () => void {
  const navigation = useRootNavigation();
  return () =>
    navigation.navigate('Tabs', { screen: 'BooksTab', params: { screen: 'BookList', pop: true } });
}
