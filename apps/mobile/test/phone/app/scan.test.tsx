import { pressControl, renderSignedInApp } from './renderApp';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

const DUNE = { title: 'Dune', active: true };
const CORNERS = [
  { x: 0, y: 0 },
  { x: 0.1, y: 0 },
  { x: 0.1, y: 1 },
  { x: 0, y: 1 },
];

const camera = {
  maxZoom: 1,
  captureFrame: async () => ({
    frame: { width: 720, height: 1280 },
    rotationDegrees: 0,
    shiftAtCapture: { x: 0, y: 0 },
  }),
};

function CameraView({ isActive, onStatusChange }) {
  useEffect(
    () => onStatusChange(isActive ? { state: 'running', camera } : { state: 'stopped' }),
    [isActive, onStatusChange],
  );
  return null;
}

/** Matches the first title in every frame. */
const scanner = {
  match: null,
  setTitles: async ([{ id, title }]) =>
    (scanner.match = { wantedBookId: id, title, confidence: 1 }),
  push: jest.fn(async () => ({
    spines: [{ id: 1, corners: CORNERS, match: scanner.match }],
    readCount: 1,
  })),
  reset: jest.fn(async () => {}),
  dispose: async () => {},
};

function renderAppWithCamera() {
  return renderSignedInApp([DUNE], {
    CameraView,
    loadScanner: async () => scanner,
    loadSkia: async () => false,
  });
}

async function scanSeveralFrames() {
  scanner.push.mockClear();
  await pressControl('tab', 'Scan');
  await waitFor(() => expect(scanner.push.mock.calls.length).toBeGreaterThan(3));
}

beforeEach(() => jest.clearAllMocks());

it('links to the settings when camera permission is denied', async () => {
  await renderSignedInApp([DUNE]);
  await pressControl('tab', 'Scan');
  await pressControl('button', 'Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

it('opens Photo Scan when camera permission is denied', async () => {
  await renderSignedInApp([DUNE]);
  await pressControl('tab', 'Scan');
  await screen.findByText('Camera access is off');
  await pressControl('button', 'Photo Scan');
  expect(await screen.findByRole('heading', { name: 'Photo Scan' })).toBeOnTheScreen();
});

it('loads the reader while the camera is starting', async () => {
  const loadScanner = jest.fn(async () => scanner);
  await renderSignedInApp([DUNE], { CameraView: () => null, loadScanner });
  await pressControl('tab', 'Scan');
  await screen.findByText('Starting the camera…');
  expect(loadScanner).toHaveBeenCalledTimes(1);
});

it('vibrates once for a book that stays matched', async () => {
  await renderAppWithCamera();
  await scanSeveralFrames();
  expect(trigger).toHaveBeenCalledTimes(1);
});

it('announces a match to screen readers', async () => {
  await renderAppWithCamera();
  await scanSeveralFrames();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Match: Dune');
});

it.each([
  ['continues the scan', 2, 1],
  ['starts a new scan', 6, 2],
])('%s after %i minutes on another tab', async (_behaviour, minutes, expectedVibrationCount) => {
  await renderAppWithCamera();
  await scanSeveralFrames();
  await pressControl('tab', 'Book List');
  jest.setSystemTime(Date.now() + minutes * 60_000);

  await scanSeveralFrames();

  expect(trigger).toHaveBeenCalledTimes(expectedVibrationCount);
});

it('discards the tracked spines when the camera restarts', async () => {
  await renderAppWithCamera();
  await scanSeveralFrames();
  await pressControl('tab', 'Book List');
  scanner.reset.mockClear();

  await scanSeveralFrames();

  expect(scanner.reset).toHaveBeenCalledTimes(1);
});

it('keeps the screen awake only while scanning', async () => {
  await renderAppWithCamera();
  await scanSeveralFrames();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await pressControl('tab', 'Book List');

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('removes the found mark with "Not this book"', async () => {
  await renderAppWithCamera();
  await pressControl('tab', 'Scan');
  await pressControl('button', /Tap to mark found/);
  await screen.findByText('Found');

  await pressControl('button', /Not this book/);

  expect(await screen.findByText('Tap to mark found')).toBeOnTheScreen();
});
