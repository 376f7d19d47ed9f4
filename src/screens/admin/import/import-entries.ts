import type { ImportChange, ImportResult, ImportRow } from '../../../types/api';

/** A row of the file that the screen lists. Without an `action`, it changes nothing. */
export type ImportEntry = ImportRow &
  Partial<ImportChange> & { isDeactivated?: boolean };

const hasWarning = (entry: ImportEntry) =>
  Boolean(entry.isDeactivated || entry.similarName);

/** Rows with a warning come first, so that a long file does not hide them. */
export function listPreviewEntries(result: ImportResult): ImportEntry[] {
  const entriesByRow = new Map<number, ImportEntry>(
    result.changes.map(change => [change.row, change]),
  );
  for (const deactivated of result.deactivatedRows) {
    entriesByRow.set(deactivated.row, {
      ...deactivated,
      ...entriesByRow.get(deactivated.row),
      isDeactivated: true,
    });
  }
  return [...entriesByRow.values()].sort(
    (a, b) => Number(hasWarning(b)) - Number(hasWarning(a)) || a.row - b.row,
  );
}
