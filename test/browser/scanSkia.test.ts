import { expect, onTestFinished, test } from 'vitest';
import { renderStillVideo, startAppWithCamera } from '../../dev/sampleShelf/cameraVideo';
import { emulateGpu } from '../../dev/sampleShelf/emulateGpu';
import { openDeviceWithBooks } from '../../dev/sampleShelf/openDeviceWithBooks';
import { SAMPLE_SHELF_PATH } from '../../dev/sampleShelf/shelfPath';
import { inspectScreen } from '../support/inspectScreen';
import { findBoxedSpines, getMatchLabel, openTab } from '../support/scanScreen';

test('with a GPU, Skia draws the box', async () => {
  const frames = await renderStillVideo(SAMPLE_SHELF_PATH);
  const app = await startAppWithCamera(frames);
  onTestFinished(() => app.close());
  const { page } = await openDeviceWithBooks(app, [{ title: 'Dune' }]);
  await emulateGpu(page);

  await openTab(page, 'Scan');

  await getMatchLabel(page, 'Dune').waitFor();
  await page.locator('canvas').waitFor();
  await expect.poll(() => findBoxedSpines(page)).toEqual(['Dune']);
  await inspectScreen(page, 'scan-skia');
  expect(await page.locator('canvas').count()).toBe(1);
});
