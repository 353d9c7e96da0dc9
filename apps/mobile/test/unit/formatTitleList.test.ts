import { expect, it } from 'vitest';
import { formatTitleList } from '../../src/features/capacity/formatTitleList';

it.each([
  [['Dune'], '“Dune”'],
  [['Dune', 'Emma'], '“Dune” and “Emma”'],
  [['Dune', 'Emma', 'Beloved'], '“Dune”, “Emma” and “Beloved”'],
])('formats %j', (titles, expected) => {
  expect(formatTitleList(titles)).toBe(expected);
});

it('counts the titles that do not fit', () => {
  const title = 'x'.repeat(100);
  expect(formatTitleList(Array(2001).fill(title))).toBe(`“${title}” and 2,000 more`);
});

it('keeps translation syntax in a title as text', () => {
  expect(formatTitleList(['{{last}}', '$t(appName) $&'])).toBe('“{{last}}” and “$t(appName) $&”');
});
