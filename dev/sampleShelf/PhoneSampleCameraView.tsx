import type {
  CameraFrame,
  CameraViewProps,
  RunningCamera,
  ThumbnailListener,
} from '@spinehound/mobile/Services';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View, type ImageRequireSource } from 'react-native';
import { Images, type Image as NativeImage } from 'react-native-nitro-image';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { convertPixelData } from '../../apps/mobile/native/scan/convertPixelData';
import { sampleThumbnail } from '../../apps/mobile/native/scan/sampleThumbnail';
import { CAMERA_FRAME_MS, getViewLeft, getViewWidth, SHELF_SIZE } from './shelfGeometry';

declare function require(assetPath: string): ImageRequireSource;

const SHELF_ASSET = require('./shelf.jpg');
const VIEW_WIDTH = getViewWidth(9 / 16);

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
  return { frame: convertPixelData(pixelData), rotationDegrees: 0 };
}

function subscribeToThumbnails(size: number, listener: ThumbnailListener): () => void {
  pendingShelf ??= loadShelf();
  const pendingPixels = pendingShelf.then((shelf) => new Uint8Array(shelf.toRawPixelData().buffer));
  const layout = {
    width: VIEW_WIDTH,
    height: SHELF_SIZE.height,
    bytesPerRow: 4 * SHELF_SIZE.width,
  };
  const timer = setInterval(() => {
    const left = Math.round(getViewLeft(VIEW_WIDTH, Date.now()));
    void pendingPixels.then((pixels) =>
      listener(sampleThumbnail(pixels.subarray(4 * left), layout, size)),
    );
  }, CAMERA_FRAME_MS);
  return () => clearInterval(timer);
}

const camera: RunningCamera = {
  hasTorch: false,
  maxZoom: 1,
  captureFrame,
  subscribeToThumbnails,
  setTorch: () => Promise.resolve(),
  setZoom: () => Promise.resolve(),
};

function SwayingShelf({ onStatusChange }: Pick<CameraViewProps, 'onStatusChange'>) {
  const [scale, setScale] = useState(0);
  const sway = useSharedValue(0);
  useFrameCallback(() =>
    sway.set(getViewLeft(VIEW_WIDTH, Date.now()) - getViewLeft(VIEW_WIDTH, 0)),
  );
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

export function PhoneSampleCameraView({ isActive, onStatusChange }: CameraViewProps) {
  return isActive ? <SwayingShelf onStatusChange={onStatusChange} /> : null;
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
