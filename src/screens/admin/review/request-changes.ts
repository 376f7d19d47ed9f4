import type {
  Address,
  RequestDetail,
  RequestVersion,
} from '../../../types/api';
import { listCustomers } from '../../../utils/household';
import { listMemberNames } from '../../../utils/request';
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
  | { kind: 'endDate'; previousValue: string | undefined }
  | {
      kind:
        'membersAdded' | 'membersRemoved' | 'unlistedAdded' | 'unlistedRemoved';
      names: string[];
    }
  | { kind: 'customers'; institutionId: string }
  | { kind: 'userMessage' };

const subtractValues = (values: string[], otherValues: string[]) =>
  values.filter(value => !otherValues.includes(value));

const addressFields = [
  'line1',
  'line2',
  'city',
  'region',
  'postalCode',
  'country',
] as const;

/** Case-sensitive, unlike `isSameAddress`, since notices print the address as it is typed. */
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
  const [newId] = subtractValues(rankedIds, previousIds);
  return Math.max(0, ids.indexOf(newId ?? rankedIds[0]));
}

function listNameChanges(
  subject: 'members' | 'unlisted',
  previousNames: string[] = [],
  names: string[] = [],
): VersionChange[] {
  const changes = [
    {
      kind: `${subject}Added` as const,
      names: subtractValues(names, previousNames),
    },
    {
      kind: `${subject}Removed` as const,
      names: subtractValues(previousNames, names),
    },
  ];
  return changes.filter(change => change.names.length > 0);
}

/** Compares the people and references at an institution that both versions have. */
function findCustomerChange(
  previous: RequestVersion,
  current: RequestVersion,
  institutionId: string,
): VersionChange | undefined {
  const previousCustomers = listCustomers(previous, institutionId);
  const customers = listCustomers(current, institutionId);
  if (JSON.stringify(previousCustomers) === JSON.stringify(customers)) {
    return undefined;
  }
  if (
    [...previousCustomers, ...customers].some(
      ({ memberName }) => memberName !== null,
    )
  ) {
    return { kind: 'customers', institutionId };
  }
  return {
    kind: 'customerReference',
    institutionId,
    previousValue: previous.customerReferences?.[institutionId],
    value: current.customerReferences?.[institutionId],
  };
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
    subtractValues(current.documentIds, previous.documentIds),
  );
  addIdChange(
    'documentsRemoved',
    subtractValues(previous.documentIds, current.documentIds),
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
  if ((previous.endDate ?? '') !== (current.endDate ?? '')) {
    changes.push({
      kind: 'endDate',
      previousValue: previous.endDate ?? undefined,
    });
  }
  changes.push(
    ...listNameChanges(
      'members',
      listMemberNames(previous),
      listMemberNames(current),
    ),
    ...listNameChanges(
      'unlisted',
      previous.unlistedInstitutionNames,
      current.unlistedInstitutionNames,
    ),
  );
  addIdChange(
    'institutionsAdded',
    subtractValues(current.institutionIds, previous.institutionIds),
  );
  addIdChange(
    'institutionsRemoved',
    subtractValues(previous.institutionIds, current.institutionIds),
  );
  for (const institutionId of current.institutionIds) {
    const change = findCustomerChange(previous, current, institutionId);
    if (change && previous.institutionIds.includes(institutionId)) {
      changes.push(change);
    }
  }
  if ((previous.userMessage ?? '') !== (current.userMessage ?? '')) {
    changes.push({ kind: 'userMessage' });
  }
  return changes;
}
