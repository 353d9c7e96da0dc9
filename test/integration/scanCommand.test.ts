import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { drawShelfPng } from '../../packages/vision/test/support/drawShelf';

const directory = await mkdtemp(join(tmpdir(), 'spinehound-scan-'));
const listPath = join(directory, 'list.tsv');
const [firstImage, secondImage] = ['first', 'second'].map((name) =>
  join(directory, name, 'shelf.png'),
);

beforeAll(async () => {
  await writeFile(listPath, 'Dune (Dune, #1)\tFrank Herbert\r\nIt\n');
  for (const imagePath of [firstImage, secondImage]) {
    await mkdir(join(imagePath, '..'));
    await writeFile(imagePath, await drawShelfPng([{ title: 'DUNE' }]));
  }
});
afterAll(() => rm(directory, { recursive: true }));

async function runScan(...scanArguments: string[]) {
  const { stdout } = await promisify(execFile)('npm', [
    'run',
    '-s',
    'scan',
    '--',
    ...scanArguments,
  ]);
  return parseJsonLines(stdout);
}

function parseJsonLines(text: string) {
  return text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

describe('npm run scan', () => {
  it('prints the spines and matches of a photo', async () => {
    const box = {
      x: expect.any(Number),
      y: expect.any(Number),
      w: expect.any(Number),
      h: expect.any(Number),
    };

    expect(await runScan('--list', listPath, firstImage)).toMatchObject([
      {
        image: firstImage,
        ms: expect.any(Number),
        spines: [{ text: 'DUNE', box }],
        matches: [{ title: 'Dune (Dune, #1)', confidence: 1, doubtful: false, box }],
      },
    ]);
  });

  it('starts a new live scan in each directory', async () => {
    // Even at one task a frame, six frames are enough to detect, read and confirm.
    const results = await runScan(
      '--list',
      listPath,
      '--live',
      ...Array(6).fill(firstImage),
      secondImage,
    );

    expect(results.slice(-2).map(({ matches }) => matches.length)).toEqual([1, 0]);
  });

  it('draws its results', async () => {
    const outputDirectory = join(directory, 'drawn');
    await runScan('--list', listPath, '--draw', outputDirectory, firstImage);

    expect(await readdir(outputDirectory)).toEqual(['first-shelf.jpg']);
  });

  it.each([
    ['photos', []],
    ['live frames', ['--live']],
  ])('goes on after broken %s, and then exits with status 1', async (_, modeArguments) => {
    const missingImage = join(directory, 'missing.png');
    const images = [listPath, missingImage, firstImage];
    const failure = await runScan('--list', listPath, ...modeArguments, ...images).catch(
      (error) => error,
    );

    const results = parseJsonLines(failure.stdout);
    expect(failure.code).toBe(1);
    expect(results).toMatchObject([
      { image: listPath, spines: [], matches: [], error: expect.stringContaining('Cannot decode') },
      { image: missingImage, spines: [], matches: [], error: expect.stringContaining('ENOENT') },
      { image: firstImage },
    ]);
    expect(results[2]).not.toHaveProperty('error');
  });

  it('names a file that is not an image', async () => {
    await expect(runScan('--list', listPath, listPath)).rejects.toThrow('list.tsv: Cannot decode');
  });
});
