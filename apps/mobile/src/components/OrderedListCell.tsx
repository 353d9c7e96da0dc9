import type { Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface Props extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * A FlashList `CellRendererComponent`. Recycling shuffles the cells in a browser's document, so
 * this gives keyboard focus and screen readers their order. Phones order views by position.
 */
export function OrderedListCell({ index, style, ...props }: Props) {
  const orderStyle: ViewStyle & { readingOrder: string } = { readingOrder: String(index) };
  return <View {...props} style={[style, orderStyle]} />;
}
