import type { Institution, InstitutionCategory } from '../../../types/api';

export const INSTITUTION_FILTERS = [
  'all',
  'selected',
  'bank',
  'insurer',
  'utility',
  'government',
  'employer',
  'school',
  'other',
] as const satisfies ReadonlyArray<InstitutionCategory | 'all' | 'selected'>;

export type InstitutionFilter = (typeof INSTITUTION_FILTERS)[number];
type Section = 'unavailable' | 'lastTime' | 'all' | 'results';

export type ListRow =
  | { kind: 'section'; section: Section; institutions: Institution[] }
  | { kind: 'institution'; section: Section; institution: Institution };

interface RowSources {
  /** The active institutions that match the search text. */
  matches: Institution[];
  isSearching: boolean;
  filter: InstitutionFilter;
  selected: Institution[];
  unavailable: Institution[];
  suggestedIds: string[];
}

export function listUnavailable(
  selected: Institution[],
  active: Institution[],
): Institution[] {
  const activeIds = new Set(active.map(({ id }) => id));
  return selected.filter(({ id }) => !activeIds.has(id));
}

// The list re-renders a row whose object has changed, so each search reuses the rows of the last.
const rowsByInstitution = new WeakMap<Institution, ListRow>();

function getInstitutionRow(section: Section, institution: Institution) {
  let row = rowsByInstitution.get(institution);
  if (row?.section !== section) {
    row = { kind: 'institution', section, institution };
    rowsByInstitution.set(institution, row);
  }
  return row;
}

function createSection(
  section: Section,
  institutions: Institution[],
): ListRow[] {
  if (institutions.length === 0) {
    return [];
  }
  const rows = institutions.map(institution =>
    getInstitutionRow(section, institution),
  );
  return [{ kind: 'section', section, institutions }, ...rows];
}

/** Unavailable institutions are listed under every filter, since they must be removed. */
export function createListRows({
  matches,
  isSearching,
  filter,
  selected,
  unavailable,
  suggestedIds,
}: RowSources): ListRow[] {
  const unavailableRows = createSection('unavailable', unavailable);
  if (isSearching || filter !== 'all') {
    const selectedIds = new Set(selected.map(({ id }) => id));
    const results = matches.filter(({ id, category }) =>
      filter === 'selected'
        ? selectedIds.has(id)
        : filter === 'all' || filter === category,
    );
    return unavailableRows.concat(createSection('results', results));
  }
  const isSuggested = ({ id }: Institution) => suggestedIds.includes(id);
  return unavailableRows.concat(
    createSection('lastTime', matches.filter(isSuggested)),
    createSection(
      'all',
      matches.filter(institution => !isSuggested(institution)),
    ),
  );
}
