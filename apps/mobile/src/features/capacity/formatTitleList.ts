import { i18n } from '../../i18n/i18n';

/** What a toast can show on a 360-point screen, after the sentence that precedes the titles. */
const MAX_LIST_LENGTH = 120;

/** Returns “A”, “B” and “C”, or “A”, “B” and 20 more when the titles do not fit in a toast. */
export function formatTitleList(titles: readonly string[]): string {
  const t = i18n.getFixedT(null, 'capacity', 'titleList');
  const items: string[] = [];
  for (const title of titles) {
    const item = t('title', { title });
    const listLength = [...items, item].join(t('separator')).length;
    if (items.length > 0 && listLength > MAX_LIST_LENGTH) break;
    items.push(item);
  }

  const omittedCount = titles.length - items.length;
  if (omittedCount > 0) items.push(t('more', { count: omittedCount }));

  const last = items.pop() ?? '';
  return items.length > 0 ? t('pair', { first: items.join(t('separator')), last }) : last;
}
