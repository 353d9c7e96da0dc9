import { expect, onTestFinished, test } from 'vitest';
import {
  EMULATED_GPU_ARGUMENTS,
  renderStillVideo,
  startAppWithCamera,
} from '../../dev/sampleShelf/cameraVideo';
import { openDeviceWithBooks } from '../../dev/sampleShelf/openDeviceWithBooks';
import { SAMPLE_SHELF_PATH } from '../../dev/sampleShelf/shelfPath';
import { inspectScreen } from '../support/inspectScreen';
import { findBoxedSpines, getMatchLabel, openTab } from '../support/scanScreen';

test('with WebGL, Skia draws the box', async () => {
  const frames = await renderStillVideo(SAMPLE_SHELF_PATH);
  const app = await startAppWithCamera(frames, EMULATED_GPU_ARGUMENTS);
  onTestFinished(() => app.close());
  const { page } = await openDeviceWithBooks(app, [{ title: 'Dune' }]);

  await openTab(page, 'Scan');

  await getMatchLabel(page, 'Dune').waitFor();
  await page.locator('canvas').waitFor();
  await expect.poll(() => findBoxedSpines(page)).toEqual(['Dune']);
  await inspectScreen(page, 'scan-skia');
  expect(await page.locator('canvas').count()).toBe(1);
});
