import type {
  Address,
  RequestDetail,
  RequestVersion,
} from '../../../types/api';
import { foldCase } from '../../../utils/text';

/** Marks each line of the new address that the current address does not have, ignoring case. */
export function markChangedLines(currentLines: string[], newLines: string[]) {
  const currentKeys = new Set(currentLines.map(foldCase));
  return newLines.map(text => ({
    text,
    isChanged: !currentKeys.has(foldCase(text)),
  }));
}

/** Marks the lines that the new address drops, but only when it has no changed line of its own to mark. */
export function markRemovedLines(currentLines: string[], newLines: string[]) {
  const hasChangedLine = markChangedLines(currentLines, newLines).some(
    line => line.isChanged,
  );
  return markChangedLines(newLines, currentLines).map(line => ({
    text: line.text,
    isRemoved: line.isChanged && !hasChangedLine,
  }));
}

export type VersionChange =
  | { kind: 'name' | 'effectiveDate'; previousValue: string }
  | { kind: 'currentAddress' | 'newAddress'; previousAddress: Address }
  | {
      kind:
        | 'documentsAdded'
        | 'documentsRemoved'
        | 'institutionsAdded'
        | 'institutionsRemoved';
      ids: string[];
    }
  | {
      kind: 'customerReference';
      institutionId: string;
      previousValue?: string;
      value?: string;
    }
  | { kind: 'userMessage' };

const subtractIds = (ids: string[], otherIds: string[]) =>
  ids.filter(id => !otherIds.includes(id));

const addressFields = [
  'line1',
  'line2',
  'city',
  'region',
  'postalCode',
  'country',
] as const;

/** Case counts, since institutions get the address as it is written. */
export const isIdenticalAddress = (first: Address, second: Address) =>
  addressFields.every(field => (first[field] ?? '') === (second[field] ?? ''));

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
  const [newId] = subtractIds(rankedIds, previousIds);
  return Math.max(0, ids.indexOf(newId ?? rankedIds[0]));
}

export function listVersionChanges(
  previous: RequestVersion,
  current: RequestVersion,
): VersionChange[] {
  const changes: VersionChange[] = [];
  const addIdChange = (
    kind: Extract<VersionChange, { ids: string[] }>['kind'],
    ids: string[],
  ) => {
    if (ids.length > 0) {
      changes.push({ kind, ids });
    }
  };

  addIdChange(
    'documentsAdded',
    subtractIds(current.documentIds, previous.documentIds),
  );
  addIdChange(
    'documentsRemoved',
    subtractIds(previous.documentIds, current.documentIds),
  );
  if (previous.requesterName !== current.requesterName) {
    changes.push({ kind: 'name', previousValue: previous.requesterName });
  }
  for (const kind of ['currentAddress', 'newAddress'] as const) {
    if (!isIdenticalAddress(previous[kind], current[kind])) {
      changes.push({ kind, previousAddress: previous[kind] });
    }
  }
  if (previous.effectiveDate !== current.effectiveDate) {
    changes.push({
      kind: 'effectiveDate',
      previousValue: previous.effectiveDate,
    });
  }
  addIdChange(
    'institutionsAdded',
    subtractIds(current.institutionIds, previous.institutionIds),
  );
  addIdChange(
    'institutionsRemoved',
    subtractIds(previous.institutionIds, current.institutionIds),
  );
  for (const institutionId of current.institutionIds) {
    const previousValue = previous.customerReferences?.[institutionId];
    const value = current.customerReferences?.[institutionId];
    if (
      previous.institutionIds.includes(institutionId) &&
      previousValue !== value
    ) {
      changes.push({
        kind: 'customerReference',
        institutionId,
        previousValue,
        value,
      });
    }
  }
  if ((previous.userMessage ?? '') !== (current.userMessage ?? '')) {
    changes.push({ kind: 'userMessage' });
  }
  return changes;
}
