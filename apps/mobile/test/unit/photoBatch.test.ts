import { AxiosError } from 'axios';
import { expect, it, vi } from 'vitest';
import { PhotoBatch } from '../../src/features/photoScan/PhotoBatch';

const pickedPhoto = { load: async () => ({ uri: 'photo', width: 4, height: 3, blob: new Blob() }) };

function createBatch(photoCount) {
  const post = vi.fn(async () => ({ data: [] }));
  const flush = vi.fn(async () => {});
  const session = { api: { post }, flush, createId: () => 'batch' };
  const batch = new PhotoBatch(Array(photoCount).fill(pickedPhoto), session);
  return { batch, post, flush, getPhotos: () => batch.state.getState().photos };
}

function createApiError(code) {
  return Object.assign(new AxiosError(), { response: { data: { error: { code, message: '' } } } });
}

it('sends no photo until the queued edits are flushed', async () => {
  const { batch, post, flush } = createBatch(1);
  const events = [];
  flush.mockImplementation(() => new Promise(setImmediate).then(() => events.push('flushed')));
  post.mockImplementation(async () => events.push('posted'));
  await batch.readPhotos();
  expect(events).toEqual(['flushed', 'posted']);
});

it('reads the photos when the flush fails', async () => {
  const { batch, flush, getPhotos } = createBatch(1);
  flush.mockRejectedValue(new AxiosError());
  await batch.readPhotos();
  expect(getPhotos()).toMatchObject([{ status: 'read' }]);
});

it.each([
  ['unreachable', new AxiosError('timeout', 'ECONNABORTED')],
  ['unreadable', createApiError('invalid_image')],
  ['busy', createApiError('queue_full')],
  ['rateLimited', createApiError('rate_limited')],
  ['server', createApiError('internal_error')],
])('fails only the affected photo, as %s', async (failure, error) => {
  const { batch, post, getPhotos } = createBatch(2);
  post.mockRejectedValueOnce(error);
  await batch.readPhotos();
  expect(getPhotos()).toMatchObject([{ status: 'failed', failure }, { status: 'read' }]);
});

it('sends no waiting photo after an abort', async () => {
  const { batch, post } = createBatch(10);
  post.mockImplementation(async () => batch.abort());
  await batch.readPhotos();
  expect(post).toHaveBeenCalledTimes(2);
});
