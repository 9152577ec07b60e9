import { makeDisplay } from '../field.js';

const PAGE_SIZE = 20;

/** Of `count` items, the `indexes` on the page that holds `start`, and the `pagers` to show: one or none. */
export function pageOfItems(count, start, place) {
  const from = Math.floor(Math.max(0, Math.min(start, count - 1)) / PAGE_SIZE) * PAGE_SIZE;
  const pager = { from, count, size: PAGE_SIZE };
  return {
    indexes: Array.from({ length: Math.min(PAGE_SIZE, count - from) }, (_, i) => from + i),
    pagers: count > PAGE_SIZE ? [makeDisplay('pager', 'Pages', { ...place, pager })] : [],
  };
}
