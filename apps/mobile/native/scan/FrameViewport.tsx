import { useState, type PropsWithChildren } from 'react';
import { Dimensions, StyleSheet, View, type LayoutChangeEvent, type ViewStyle } from 'react-native';

/** That of the `targetResolution` in `useFrameCapture`. */
const FRAME_ASPECT_RATIO = 16 / 9;

/**
 * Gives `children` the aspect ratio of the frames, centred and cropped to fill the parent. Android
 * previews at 4:3, so in a wider view the preview would have another scale than the boxes.
 */
export function FrameViewport({ children }: PropsWithChildren) {
  const [size, setSize] = useState<ViewStyle>();

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const screen = Dimensions.get('screen');
    const aspectRatio = screen.width > screen.height ? FRAME_ASPECT_RATIO : 1 / FRAME_ASPECT_RATIO;
    const width = Math.max(layout.width, layout.height * aspectRatio);
    setSize({ width, height: width / aspectRatio });
  }

  return (
    <View style={styles.viewport} onLayout={updateSize}>
      <View style={size}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
