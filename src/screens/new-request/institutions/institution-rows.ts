import type { Institution, InstitutionCategory } from '../../../types/api';

const CATEGORIES = [
  'bank',
  'insurer',
  'utility',
  'government',
  'employer',
  'school',
  'other',
] as const satisfies ReadonlyArray<InstitutionCategory>;

export const INSTITUTION_FILTERS = ['all', 'selected', ...CATEGORIES] as const;

export type InstitutionFilter = (typeof INSTITUTION_FILTERS)[number];
type Section = 'unavailable' | 'suggested' | 'results' | InstitutionCategory;

export type ListRow =
  | { kind: 'section'; section: Section; institutions: Institution[] }
  | { kind: 'institution'; section: Section; institution: Institution }
  /** No institution of any category matches the search. */
  | { kind: 'unlistedOffer'; name: string }
  | { kind: 'unlistedSection' };

/** A constant, so that a keystroke does not re-render it. It has no action that needs `institutions`. */
const resultsSectionRow: ListRow = {
  kind: 'section',
  section: 'results',
  institutions: [],
};
const unlistedSectionRow: ListRow = { kind: 'unlistedSection' };

export function isCategory(section: Section): section is InstitutionCategory {
  return CATEGORIES.some(category => category === section);
}

interface RowSources {
  /** The active institutions that match the search text. */
  matches: Institution[];
  /** The normalized search text. */
  query: string;
  filter: InstitutionFilter;
  selected: Institution[];
  unavailable: Institution[];
  hasUnlisted: boolean;
  suggestedIds: string[];
}

// The list re-renders a row whose object has changed, so each search reuses the rows of the last.
const rowsByInstitution = new WeakMap<
  Institution,
  Extract<ListRow, { kind: 'institution' }>
>();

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
  const heading: ListRow =
    section === 'results'
      ? resultsSectionRow
      : { kind: 'section', section, institutions };
  return [heading, ...rows];
}

function groupByCategory(institutions: Institution[]): ListRow[] {
  return CATEGORIES.flatMap(category =>
    createSection(
      category,
      institutions.filter(institution => institution.category === category),
    ),
  );
}

/** Search results stay in their order of relevance. Unavailable institutions are listed under every filter, since they must be removed. */
export function createListRows({
  matches,
  query,
  filter,
  selected,
  unavailable,
  hasUnlisted,
  suggestedIds,
}: RowSources): ListRow[] {
  const unavailableRows = createSection('unavailable', unavailable);
  const unlistedRows = hasUnlisted ? [unlistedSectionRow] : [];
  if (query !== '' && matches.length === 0) {
    return unavailableRows.concat(
      { kind: 'unlistedOffer', name: query },
      unlistedRows,
    );
  }

  const selectedIds = new Set(selected.map(({ id }) => id));
  const results = matches.filter(({ id, category }) =>
    filter === 'selected'
      ? selectedIds.has(id)
      : filter === 'all' || filter === category,
  );
  if (query !== '') {
    return unavailableRows.concat(createSection('results', results));
  }
  if (filter !== 'all') {
    return unavailableRows.concat(
      filter === 'selected' ? unlistedRows : [],
      groupByCategory(results),
    );
  }
  const isSuggested = ({ id }: Institution) => suggestedIds.includes(id);
  return unavailableRows.concat(
    unlistedRows,
    createSection('suggested', results.filter(isSuggested)),
    groupByCategory(results.filter(institution => !isSuggested(institution))),
  );
}
