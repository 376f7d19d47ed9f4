import { screen, userEvent } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildDraft,
  getButton,
  harbourBank,
  renderForm,
} from '../../../../test/drafts';
import { buildInstitution, buildRequest } from '../../../../test/factories';
import type { Draft } from '../../../redux/draft/draft';

const api = setUpApiStub();
const dentist = buildInstitution({
  name: 'Clifton Smiles',
  category: 'other',
  keywords: ['Dentist'],
});
const insurer = buildInstitution({ name: 'Abbey Life', category: 'insurer' });
const society = buildInstitution({ name: 'Anchor Building Society' });
const institutions = [insurer, society, dentist, harbourBank];

function renderStep(overrides: Partial<Draft> = {}) {
  const draft = buildDraft({
    step: 'ChooseInstitutions',
    institutions: [],
    ...overrides,
  });
  return renderForm(api, draft, { institutions });
}

function searchFor(query: string) {
  return userEvent.paste(screen.getByRole('searchbox'), query);
}

test('lists the suggested institutions before the categories', async () => {
  const lastApprovedRequest = buildRequest({
    status: 'approved',
    institutions: [dentist],
  });
  await renderForm(api, buildDraft({ step: 'ChooseInstitutions' }), {
    institutions,
    lastApprovedRequest,
  });
  const headings = screen
    .getAllByRole('heading')
    .map(({ props }) => props.children);
  expect(headings.slice(-3)).toEqual([
    'You told these last time',
    'Banks',
    'Insurers',
  ]);
});

test.each([
  ['bank', [society, harbourBank]],
  ['Banks', [society, harbourBank]],
  ['banco', [society, harbourBank]],
  ['aseguradoras', [insurer]],
  ['anchor bank', [society]],
  ['dentist', [dentist]],
  ['dentists', [dentist]],
])('finds "%s" by name, category or keyword', async (query, expected) => {
  await renderStep();
  await searchFor(query);
  const names = screen
    .getAllByRole('checkbox')
    .map(({ props }) => props.accessibilityLabel);
  expect(names.sort()).toEqual(expected.map(({ name }) => name).sort());
});

describe('search without a match', () => {
  test('adds its text to the user’s own list, and is cleared', async () => {
    const { getDraft } = await renderStep();
    await searchFor(' Alder  Gym ');
    await userEvent.press(getButton('Add to my list'));
    expect(getDraft().unlistedInstitutionNames).toEqual(['Alder Gym']);
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  test.each([
    ['already on your own list', 'ALDER GYM', ['Alder Gym']],
    ['full at 10', 'Alder Gym', [...'0123456789']],
    ['120 characters or fewer', 'x'.repeat(121), []],
  ])('shows "%s" in place of the offer', async (message, query, names) => {
    await renderStep({ unlistedInstitutionNames: names });
    await searchFor(query);
    expect(screen.getByText(message, { exact: false })).toBeVisible();
    expect(screen.queryByText('Add to my list')).toBeNull();
  });

  test('does not offer an institution that only the filter hides', async () => {
    await renderStep();
    await userEvent.press(screen.getByRole('radio', { name: 'Schools' }));
    await searchFor('Harbour');
    expect(screen.getByText('No matching institutions')).toBeVisible();
  });
});

test('removes an unlisted institution', async () => {
  const { getDraft } = await renderStep({
    unlistedInstitutionNames: ['Alder Gym'],
  });
  await userEvent.press(getButton('Remove Alder Gym'));
  expect(getDraft().unlistedInstitutionNames).toEqual([]);
});

test('requires a listed institution beside the unlisted ones', async () => {
  await renderStep({ unlistedInstitutionNames: ['Alder Gym'] });
  await userEvent.press(getButton(/^Next/));
  expect(screen.getByText(/from our list too/)).toBeVisible();
});
