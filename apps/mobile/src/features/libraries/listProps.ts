import { space } from '@spinehound/tokens';
import { StyleSheet } from 'react-native';

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.xl, paddingBottom: space.xxl },
});

/** The FlashList props that the lists of libraries, shelves and search results share. */
export const LIST_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
  // Following the top row would hide a row that is sorted in above it.
  maintainVisibleContentPosition: { disabled: true },
} as const;
