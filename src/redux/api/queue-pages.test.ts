import { buildQueueItem } from '../../../test/factories';
import { applyItemChange, removeDepartedItems } from './queue-pages';

const getTime = hour => `2027-01-10T${hour}:00:00Z`;
const buildPending = hour =>
  buildQueueItem({ id: `${hour}`, submittedAt: getTime(hour) });
const buildApproved = hour =>
  buildQueueItem({
    id: `${hour}`,
    status: 'approved',
    decidedAt: getTime(hour),
  });
const listIds = pages => pages.flatMap(page => page.items.map(({ id }) => id));
const buildPages = (nextCursor = null) => [
  { items: [buildPending(10), buildPending(12)], nextCursor: 'second' },
  { items: [buildPending(14)], nextCursor },
];

test('keeps the row of a request that left the tab, with its new status', () => {
  const pages = buildPages();
  applyItemChange(pages, 'pending', buildApproved(10));
  expect(pages[0].items.map(({ status }) => status)).toEqual([
    'approved',
    'pending',
  ]);
});

test('removes departed rows on request', () => {
  const pages = buildPages();
  applyItemChange(pages, 'pending', buildApproved(12));
  removeDepartedItems(pages, 'pending');
  expect(listIds(pages)).toEqual(['10', '14']);
});

test('inserts a released request at its position', () => {
  const pages = buildPages();
  applyItemChange(pages, 'pending', buildPending(13));
  expect(listIds(pages)).toEqual(['10', '12', '13', '14']);
});

test('appends a new request once the last page is loaded', () => {
  const pages = buildPages();
  applyItemChange(pages, 'pending', buildPending(15));
  expect(listIds(pages)).toEqual(['10', '12', '14', '15']);
});

test('leaves a new request to a page that is not loaded', () => {
  const pages = buildPages('third');
  applyItemChange(pages, 'pending', buildPending(15));
  expect(listIds(pages)).toEqual(['10', '12', '14']);
});

test('moves a resubmitted request to its new position', () => {
  const pages = buildPages();
  applyItemChange(pages, 'pending', { ...buildPending(15), id: '10' });
  expect(listIds(pages)).toEqual(['12', '14', '10']);
});

test('puts the latest decision first', () => {
  const pages = [{ items: [buildApproved(12)], nextCursor: 'second' }];
  applyItemChange(pages, 'approved', buildApproved(13));
  expect(listIds(pages)).toEqual(['13', '12']);
});

test('adds no row to search results', () => {
  const pages = buildPages();
  applyItemChange(pages, undefined, buildPending(11));
  expect(listIds(pages)).toEqual(['10', '12', '14']);
});
