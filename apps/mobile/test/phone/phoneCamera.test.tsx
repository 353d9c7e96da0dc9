import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import {
  Camera,
  useCameraPermission,
  useFrameOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import { FrameViewport } from '../../native/scan/FrameViewport';
import { PhoneCameraView } from '../../native/scan/PhoneCameraView';

jest.mock('react-native-worklets', () => ({
  scheduleOnRN: jest.fn((callback, argument) => callback(argument)),
  createSynchronizable: (value) => ({
    getBlocking: () => value,
    setBlocking: (nextValue) => (value = nextValue),
  }),
}));

jest.mock('react-native-vision-camera', () => ({
  Camera({ ref }) {
    const controller = { device: { hasTorch: true }, zoom: 1, maxZoom: 8 };
    require('react').useImperativeHandle(ref, () => ({ controller }));
    return null;
  },
  CommonResolutions: {},
  HybridFrameConverter: {
    convertFrameToImage: ({ toRawPixelData }) => ({ toRawPixelData, dispose() {} }),
  },
  VisionCamera: { createDeviceFactory: jest.fn() },
  useCameraPermission: jest.fn(),
  useFrameOutput: jest.fn(),
}));

const FRAME_SIZE = { width: 96, height: 2 };
const sceneShift = { set: jest.fn() };

async function renderCamera({ permission = 'authorized', device = {}, isActive = true } = {}) {
  const requestPermission = jest.fn(async () => false);
  const onStatusChange = jest.fn();
  VisionCamera.createDeviceFactory.mockResolvedValue({ getDefaultCamera: () => device });
  render(<View />);

  async function update(state) {
    useCameraPermission.mockReturnValue({
      hasPermission: state.permission === 'authorized',
      canRequestPermission: state.permission === 'not-determined',
      requestPermission,
    });
    screen.rerender(
      <View>
        <PhoneCameraView
          isActive={state.isActive}
          onStatusChange={onStatusChange}
          sceneShift={sceneShift}
        />
      </View>,
    );
    await act(async () => {});
  }

  await update({ permission, isActive });
  return { update, requestPermission, getStatus: () => onStatusChange.mock.lastCall?.[0] };
}

function getCameraProps() {
  return screen.UNSAFE_getByType(Camera).props;
}

async function startCamera() {
  const { getStatus } = await renderCamera();
  getCameraProps().onStarted();
  return getStatus().camera;
}

/** Delivers a black frame with one white column. */
function deliverFrame(whiteColumn = 0) {
  const { width, height } = FRAME_SIZE;
  const pixels = Uint32Array.from({ length: width * height }, (_, index) =>
    index % width === whiteColumn ? 0xffffffff : 0,
  );
  const pixelData = { buffer: pixels.buffer, ...FRAME_SIZE, pixelFormat: 'BGRX' };
  const frame = {
    ...FRAME_SIZE,
    bytesPerRow: 4 * width,
    getPlanes: () => [],
    getPixelBuffer: () => pixelData.buffer,
    toRawPixelData: jest.fn(() => pixelData),
    dispose: jest.fn(),
  };
  useFrameOutput.mock.lastCall[0].onFrame(frame);
  return frame;
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test('does not ask for permission while the screen is inactive', async () => {
  const { requestPermission } = await renderCamera({
    permission: 'not-determined',
    isActive: false,
  });
  expect(requestPermission).not.toHaveBeenCalled();
});

test("a refusal of Android's prompt reports denial and does not prompt again", async () => {
  const permission = 'not-determined';
  const { update, requestPermission, getStatus } = await renderCamera({ permission });

  await update({ permission, isActive: false });
  await update({ permission, isActive: true });

  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(getStatus()).toEqual({ state: 'failed', failure: 'denied' });
});

test('starts when permission is granted in Settings', async () => {
  const { update } = await renderCamera({ permission: 'denied' });
  await update({ permission: 'authorized', isActive: true });
  expect(screen.UNSAFE_queryByType(Camera)).not.toBeNull();
});

test('ends the camera session when the screen becomes inactive', async () => {
  const { update } = await renderCamera();
  await update({ permission: 'authorized', isActive: false });
  expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
});

test('reports a device without a back camera', async () => {
  const { getStatus } = await renderCamera({ device: null });
  expect(getStatus()).toEqual({ state: 'failed', failure: 'missing' });
});

test('reports a camera that another app has taken', async () => {
  const { getStatus } = await renderCamera();
  getCameraProps().onInterruptionStarted('video-device-in-use-by-another-client');
  expect(getStatus()).toEqual({ state: 'failed', failure: 'unavailable' });
});

test('runs again when an interruption ends', async () => {
  const { getStatus } = await renderCamera();
  getCameraProps().onInterruptionStarted('video-device-in-use-by-another-client');
  getCameraProps().onInterruptionEnded();
  expect(getStatus().state).toBe('running');
});

test('passes on the error of a session that fails', async () => {
  const { getStatus } = await renderCamera();
  const error = new Error('No supported surface combination');
  getCameraProps().onError(error);
  expect(getStatus().error).toBe(error);
});

test.each([
  ['ios', 90],
  ['android', -90],
])('on %s, frames rotate clockwise when the phone is turned anticlockwise', async (os, degrees) => {
  jest.replaceProperty(Platform, 'OS', os);
  const camera = await startCamera();
  getCameraProps().onUIRotationChanged(degrees);

  const pendingCapture = camera.captureFrame();
  deliverFrame();

  expect((await pendingCapture).rotationDegrees).toBe(90);
});

test.each([
  ['tall phone', { width: 360, height: 800 }, { width: 450, height: 800 }],
  ['tablet', { width: 720, height: 1000 }, { width: 720, height: 1280 }],
])('on a %s, the preview has the aspect ratio of the frames', (_device, layout, expectedSize) => {
  render(<FrameViewport />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout } });
  expect(screen.toJSON().children[0].props.style).toEqual(expectedSize);
});

test('captureFrame resolves with the next frame and its channel order', async () => {
  const pendingCapture = (await startCamera()).captureFrame();
  deliverFrame();
  expect((await pendingCapture).frame).toMatchObject({ ...FRAME_SIZE, channelOrder: 'BGRA' });
});

test('sets sceneShift to the movement since the first frame', async () => {
  await startCamera();
  deliverFrame(40);
  deliverFrame(46);
  expect(sceneShift.set).toHaveBeenLastCalledWith({ x: 6 / FRAME_SIZE.width, y: 0 });
});

test("captureFrame resolves with the shift of its own frame, not a later frame's", async () => {
  const camera = await startCamera();
  deliverFrame(40);
  const pendingCapture = camera.captureFrame();
  deliverFrame(46);
  deliverFrame(52);
  expect((await pendingCapture).shiftAtCapture).toEqual({ x: 6 / FRAME_SIZE.width, y: 0 });
});

test('a frame that was not requested schedules nothing on the JavaScript thread', async () => {
  await startCamera();
  deliverFrame();
  expect(scheduleOnRN).not.toHaveBeenCalled();
});

test('disposes of a frame that was not requested without copying it', async () => {
  await startCamera();
  const frame = deliverFrame();
  expect(frame.toRawPixelData).not.toHaveBeenCalled();
  expect(frame.dispose).toHaveBeenCalled();
});
