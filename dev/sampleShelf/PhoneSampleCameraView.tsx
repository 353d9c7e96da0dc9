import type { CameraFrame, CameraViewProps, RunningCamera } from '@spinehound/mobile/Services';
import type { Point } from '@spinehound/types';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View, type ImageRequireSource } from 'react-native';
import { Images, type Image as NativeImage } from 'react-native-nitro-image';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { convertPixelData } from '../../apps/mobile/native/scan/convertPixelData';
import { getViewLeft, getViewWidth, SHELF_SIZE } from './shelfGeometry';

declare function require(assetPath: string): ImageRequireSource;

const SHELF_ASSET = require('./shelf.jpg');
const VIEW_WIDTH = getViewWidth(9 / 16);

/** The sway is known, so the shift needs no tracking. */
function getSceneShift(viewLeft: number): Point {
  'worklet';
  return { x: -viewLeft / VIEW_WIDTH, y: 0 };
}

let pendingShelf: Promise<NativeImage> | undefined;

async function loadShelf(): Promise<NativeImage> {
  const buffer = await (await fetch(Image.resolveAssetSource(SHELF_ASSET).uri)).arrayBuffer();
  return Images.loadFromEncodedImageData({ buffer, ...SHELF_SIZE, imageFormat: 'jpg' });
}

async function captureFrame(): Promise<CameraFrame> {
  pendingShelf ??= loadShelf();
  const shelf = await pendingShelf;
  const left = Math.round(getViewLeft(VIEW_WIDTH, Date.now()));
  const view = await shelf.cropAsync(left, 0, left + VIEW_WIDTH, SHELF_SIZE.height);
  const pixelData = await view.toRawPixelDataAsync();
  view.dispose();
  return {
    frame: convertPixelData(pixelData),
    rotationDegrees: 0,
    shiftAtCapture: getSceneShift(left),
  };
}

const camera: RunningCamera = {
  hasTorch: false,
  maxZoom: 1,
  captureFrame,
  setTorch: () => Promise.resolve(),
  setZoom: () => Promise.resolve(),
};

function SwayingShelf({ onStatusChange, sceneShift }: Omit<CameraViewProps, 'isActive'>) {
  const [scale, setScale] = useState(0);
  const sway = useSharedValue(0);
  useFrameCallback(() => {
    const viewLeft = getViewLeft(VIEW_WIDTH, Date.now());
    sway.set(viewLeft - getViewLeft(VIEW_WIDTH, 0));
    sceneShift.set(getSceneShift(viewLeft));
  });
  const position = useAnimatedStyle(() => ({
    transform: [{ scale }, { translateX: -sway.get() }],
  }));

  useEffect(() => {
    onStatusChange({ state: 'running', camera });
    return () => onStatusChange({ state: 'stopped' });
  }, [onStatusChange]);

  return (
    <View
      style={styles.preview}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.max(layout.width / VIEW_WIDTH, layout.height / SHELF_SIZE.height))
      }
    >
      <Animated.Image source={SHELF_ASSET} style={[SHELF_SIZE, position]} />
    </View>
  );
}

export function PhoneSampleCameraView({ isActive, ...shelfProps }: CameraViewProps) {
  return isActive ? <SwayingShelf {...shelfProps} /> : null;
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
