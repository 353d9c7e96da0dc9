import { createNodeRuntime } from '@spinehound/server/vision/nodeModels';
import { createHash } from 'node:crypto';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { NETWORK_VERSION, optimizeNetwork } from '../src/onnx/optimizeNetwork';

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

describe('optimizeNetwork', () => {
  it.each([
    ['detector', 64],
    ['recognizer', 48],
  ] as const)("keeps the %s's output", async (name, height) => {
    const original = await runtime.readNetwork(name);
    const image = await drawLine(height);
    const expected = await runNetwork(original, image);
    const actual = await runNetwork(optimizeNetwork(original), image);

    expect(expected.some((probability) => probability > 0.9)).toBe(true);
    expect(
      expected.every((probability, index) => Math.abs(probability - actual[index]) < 0.005),
    ).toBe(true);
  });

  it('changes its output only together with NETWORK_VERSION, which names the cached files', async () => {
    const hash = createHash('sha256');
    for (const name of ['detector', 'recognizer'] as const) {
      hash.update(optimizeNetwork(await runtime.readNetwork(name)));
    }

    expect(`${NETWORK_VERSION}: ${hash.digest('hex').slice(0, 16)}`).toMatchInlineSnapshot(
      `"1: f9a8c73a859c53d3"`,
    );
  });
});
