import type { RequestDetail } from '../../../types/api';
import { foldCase } from '../../../utils/text';

/** Returns the lines of the new address that the current address does not have, ignoring case. */
export function listChangedLines(currentLines: string[], newLines: string[]) {
  const currentKeys = new Set(currentLines.map(foldCase));
  return newLines.filter(text => !currentKeys.has(foldCase(text)));
}

/** Returns the lines that the new address drops, but only when it has no changed line of its own. */
export function listRemovedLines(currentLines: string[], newLines: string[]) {
  return listChangedLines(currentLines, newLines).length > 0
    ? []
    : listChangedLines(newLines, currentLines);
}

export const subtractValues = (
  values: string[] = [],
  otherValues: string[] = [],
) => values.filter(value => !otherValues.includes(value));

/** Returns the index of the document with the best evidence, preferring those that the previous version did not have. */
export function findInitialDocumentIndex({
  documents,
  earlierVersions,
  review,
}: RequestDetail): number {
  const ids = documents.map(({ id }) => id);
  const rankedIds = [
    ...(review?.proofCheck?.documents ?? []).map(item => item.documentId),
    ...ids,
  ];
  const previousIds = earlierVersions.at(-1)?.documentIds ?? [];
  const [newId] = subtractValues(rankedIds, previousIds);
  return Math.max(0, ids.indexOf(newId ?? rankedIds[0]));
}
