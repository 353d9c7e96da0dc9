import { Platform } from 'react-native';
import { OrderedListCell } from './OrderedListCell';

/** The props that every FlashList shares. */
export const LIST_PROPS = {
  CellRendererComponent: OrderedListCell,
  keyboardShouldPersistTaps: 'handled',
  // react-native-web blurs the focused input on any scroll, even one caused by typing.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  // By default FlashList follows the first visible row, which hides a row added above it and
  // scrolls away from the search field when the results change.
  maintainVisibleContentPosition: { disabled: true },
} as const;
