import { createNodeRuntime } from '@spinehound/server/vision/nodeModels';
import { createHash } from 'node:crypto';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { buildNetwork, CANDIDATE_COUNT, NETWORK_VERSION } from '../src/networks/buildNetwork';

const runtime = createNodeRuntime();

async function drawLine(height: number): Promise<Tensor> {
  const svg = `<svg width="256" height="${height}"><text x="10" y="36" font-size="32" font-family="DejaVu Sans">Middlemarch</text></svg>`;
  const grey = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  const planes = Float32Array.from([...grey, ...grey, ...grey], (value) => value / 127.5 - 1);
  return new Tensor(planes, [1, 3, height, 256]);
}

async function runNetwork(bytes: Uint8Array, image: Tensor): Promise<Float32Array> {
  const session = await InferenceSession.create(bytes, {
    intraOpNumThreads: 1,
    logSeverityLevel: 3,
  });
  const outputs = await session.run({ [session.inputNames[0]]: image });
  await session.release();
  return outputs[session.outputNames[0]].data;
}

function getMaxDifference(expected: ArrayLike<number>, actual: ArrayLike<number>): number {
  expect(actual.length).toBe(expected.length);
  return Array.from(expected).reduce(
    (maximum, value, index) => Math.max(maximum, Math.abs(value - actual[index])),
    0,
  );
}

describe.each([false, true])('buildNetwork with hasBlockedLayout %s', (hasBlockedLayout) => {
  it("keeps the detector's probabilities", async () => {
    const original = await runtime.readNetwork('detector');
    const image = await drawLine(64);
    const expected = await runNetwork(original, image);
    const actual = await runNetwork(buildNetwork('detector', original, hasBlockedLayout), image);

    expect(Math.max(...expected)).toBeGreaterThan(0.9);
    expect(getMaxDifference(expected, actual)).toBeLessThan(0.001);
  });

  it("keeps the recognizer's highest probabilities", async () => {
    const original = await runtime.readNetwork('recognizer');
    const image = await drawLine(48);
    const probabilities = await runNetwork(original, image);
    const actual = await runNetwork(buildNetwork('recognizer', original, hasBlockedLayout), image);

    const stepCount = image.dims[3] / 8;
    const classCount = probabilities.length / stepCount;
    const expected = Array.from({ length: stepCount }, (_, step) => {
      const scores = probabilities.slice(step * classCount, (step + 1) * classCount);
      return [...scores.sort().reverse().slice(0, CANDIDATE_COUNT)];
    });
    expect(getMaxDifference(expected.flat(), actual)).toBeLessThan(0.001);
  });
});

it('changes the networks only together with NETWORK_VERSION, which names the cached files', async () => {
  const hash = createHash('sha256');
  for (const name of ['detector', 'recognizer'] as const) {
    hash.update(buildNetwork(name, await runtime.readNetwork(name), false));
  }

  expect(`${NETWORK_VERSION}: ${hash.digest('hex').slice(0, 16)}`).toMatchInlineSnapshot(
    `"2: fbbd496be7d57efe"`,
  );
});
