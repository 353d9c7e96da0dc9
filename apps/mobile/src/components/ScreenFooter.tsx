import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { raiseToasts } from './toast/toastOffset';

/** Keeps toasts above itself, because a footer holds a main action or an ad. */
export function ScreenFooter(props: ViewProps) {
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => raiseToasts(height), [height]));
  return <View {...props} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}
