import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

function runListRead(contents: Buffer | string) {
  const directory = mkdtempSync(join(tmpdir(), 'list-read-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = join(directory, 'list.csv');
  writeFileSync(filePath, contents);
  return spawnSync('npm', ['run', '-s', 'list:read', '--', filePath], { encoding: 'utf8' });
}

it('prints the books of a Windows-1252 file as JSON', () => {
  const { stdout } = runListRead(Buffer.from('Titre\nL\x92\x8Cuvre', 'latin1'));
  expect(JSON.parse(stdout)).toEqual([{ title: 'L’Œuvre', author: null }]);
});

it('names the assumed encoding of a Windows-1250 file on standard error', () => {
  const { stderr } = runListRead(Buffer.from('Title\nPan Wo\xB3odyjowski', 'latin1'));
  expect(stderr).toContain('read as Windows-1252');
});

it('exits with status 1 and the cause for a file that is no book list', () => {
  expect(runListRead('Date,Amount\n2026-01-02,12.50')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('no "Title" column'),
  });
});
