import type { QueueItem, QueuePage, RequestStatus } from '../../types/api';

// These functions mutate `pages`, a draft of one cached list.

const getQueueTime = ({ decidedAt, submittedAt }: QueueItem) =>
  Date.parse(decidedAt ?? submittedAt);

/** The server's order: open requests oldest first, and decided ones newest first. */
function isSortedAfter(row: QueueItem, item: QueueItem): boolean {
  const difference = getQueueTime(row) - getQueueTime(item);
  return item.decidedAt === null ? difference > 0 : difference < 0;
}

function removeItems(
  pages: QueuePage[],
  shouldRemove: (row: QueueItem) => boolean,
) {
  for (const page of pages.filter(({ items }) => items.some(shouldRemove))) {
    page.items = page.items.filter(row => !shouldRemove(row));
  }
}

/** Skips an `item` that sorts after every loaded row while more pages exist, since a later page returns it. */
function insertItem(pages: QueuePage[], item: QueueItem) {
  for (const page of pages) {
    const index = page.items.findIndex(
      row => row.status === item.status && isSortedAfter(row, item),
    );
    if (index >= 0) {
      page.items.splice(index, 0, item);
      return;
    }
    if (page.nextCursor === null) {
      page.items.push(item);
    }
  }
}

/**
 * Applies `item` to the tab of `tabStatus`, or to search results without one. A
 * request that has left the tab keeps its row, with its new status, so that no
 * other row moves under the admin's finger. `removeDepartedItems` removes it later.
 */
export function applyItemChange(
  pages: QueuePage[],
  tabStatus: RequestStatus | undefined,
  item: QueueItem,
) {
  const row = pages
    .flatMap(page => page.items)
    .find(({ id }) => id === item.id);
  const hasNewPosition =
    item.status === tabStatus &&
    (!row || getQueueTime(row) !== getQueueTime(item));

  if (hasNewPosition) {
    removeItems(pages, ({ id }) => id === item.id);
    insertItem(pages, item);
  } else if (row) {
    Object.assign(row, item);
  }
}

export function removeDepartedItems(
  pages: QueuePage[],
  tabStatus: RequestStatus,
) {
  removeItems(pages, row => row.status !== tabStatus);
}
