import { describe, expect, it } from 'vitest';
import { getSurnames } from '../../src';

describe('getSurnames', () => {
  it.each([
    ['Frank Herbert', ['herbert']],
    ['Herbert, Frank', ['herbert']],
    ['Tolkien, John Ronald Reuel, 1892-1973', ['tolkien']],
    ['García Márquez, Gabriel', ['marquez']],
    ['Kurt Vonnegut Jr.', ['vonnegut']],
    ['Terry Pratchett, Neil Gaiman', ['pratchett', 'gaiman']],
    ['Strunk & White', ['strunk', 'white']],
    ['Ann Leckie (Goodreads Author)', ['leckie']],
    ['余华', ['余华']],
    ['', []],
  ])('reads "%s"', (author, expected) => {
    expect(getSurnames(author)).toEqual(expected);
  });
});
