import { subscribe } from 'node:diagnostics_channel';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { insertTestAccount } from '../../../../dev/logins/createTestAccount';
import { postPhoto } from '../../../../dev/photoScan/postPhoto';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { createBlankImage } from '../../../../test/support/shelfPhotos';

const photo = await createBlankImage(400, 20).jpeg().toBuffer();

let server, childProcesses;
subscribe('child_process', (event) => childProcesses.push(event.process));
beforeEach(() => {
  childProcesses = [];
});
afterEach(() => server.close());

async function startServerWithAccount(environment = {}) {
  server = await startTemporaryServer({
    environment: { VISION_WORKER_COUNT: '1', ...environment },
  });
  return insertTestAccount(server);
}

/** The first reader takes seconds to start, so all of these requests are in progress together. */
function postConcurrently(account, photoCount) {
  return Promise.all(Array.from({ length: photoCount }, () => postPhoto(account, photo)));
}

it('starts no reader until a valid photo arrives', async () => {
  const account = await startServerWithAccount();
  await postPhoto(account, Buffer.from('not an image'));
  expect(childProcesses).toHaveLength(0);
});

it('answers 503 to the photos that do not fit in the queue', async () => {
  const account = await startServerWithAccount({ VISION_QUEUE_SIZE: '1' });
  const responses = await postConcurrently(account, 3);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 503]);
  const refusal = responses.find(({ status }) => status === 503);
  expect((await refusal.json()).error.code).toBe('queue_full');
});

it("answers 429 to a user's eleventh concurrent photo", async () => {
  const responses = await postConcurrently(await startServerWithAccount(), 11);
  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(200), 429]);
});

it('limits the hourly photos of each user separately', async () => {
  const account = await startServerWithAccount({ VISION_PHOTOS_PER_HOUR: '1' });
  const invalidPhoto = Buffer.from('not an image');
  await postPhoto(account, invalidPhoto);
  expect((await postPhoto(account, invalidPhoto)).status).toBe(429);
  expect((await postPhoto(await insertTestAccount(server), invalidPhoto)).status).toBe(400);
});

it('fails only the photo in progress when its reader process dies', async () => {
  const responses = postConcurrently(await startServerWithAccount(), 2);
  await vi.waitUntil(() => childProcesses.length > 0, { timeout: 30_000, interval: 5 });
  childProcesses[0].kill('SIGKILL');
  expect((await responses).map(({ status }) => status).sort()).toEqual([200, 500]);
});

it('loads the models from VISION_MODEL_DIRECTORY', async () => {
  const account = await startServerWithAccount({ VISION_MODEL_DIRECTORY: 'missing-models' });
  expect((await postPhoto(account, photo)).status).toBe(500);
  expect(server.logLines.join('')).toContain('missing-models');
});
