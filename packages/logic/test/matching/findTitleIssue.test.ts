import { describe, expect, it } from 'vitest';
import { findTitleIssue } from '../../src';

describe('findTitleIssue', () => {
  it.each(['It', 'The Sea', 'It (Derry, #1)', '???'])('reports "%s" as too short', (title) => {
    expect(findTitleIssue(title)).toBe('too-short');
  });

  it.each(['Война и мир', 'ノルウェイの森', 'מיכאל שלי'])('reports the script of "%s"', (title) => {
    expect(findTitleIssue(title)).toBe('unsupported-script');
  });

  it.each(['Dune', '1984', 'On War', 'Gödel, Escher, Bach', '活着'])('accepts "%s"', (title) => {
    expect(findTitleIssue(title)).toBeNull();
  });
});
