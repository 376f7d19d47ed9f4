import { act, fireEvent, screen } from '@testing-library/react-native';
import { setUpApiStub } from '../../../test/api-stub';
import { buildDraft, harbourBank, renderForm } from '../../../test/drafts';
import * as typographyModule from '../../components/typography/Typography';
import type { DraftStep } from '../../redux/draft/draft';

const api = setUpApiStub();

// Every part of a step draws text, so the texts that render show which parts did.
const typographySpy = jest.spyOn(typographyModule, 'Typography');

function listRenderedTexts(): unknown[] {
  const texts = typographySpy.mock.calls.map(
    ([{ children }]) => [children].flat()[0],
  );
  return [...new Set(texts)];
}

it.each<[DraftStep, string, string[]]>([
  ['CurrentAddress', 'Address line 1', ['Address line 1']],
  ['NewAddress', 'Postcode', ['Postcode']],
  ['ChooseInstitutions', 'Account number for Harbour Bank', ['Account number']],
  [
    'Review',
    'Message to the reviewer',
    ['Message to the reviewer', ' (optional)', '7 / 1000'],
  ],
])(
  'a keystroke on %s re-renders only "%s"',
  async (step, label, expectedTexts) => {
    const customerReferences = { [harbourBank.id]: '1' };
    await renderForm(api, buildDraft({ step, customerReferences }));
    typographySpy.mockClear();

    await act(async () =>
      fireEvent.changeText(screen.getByLabelText(label), 'BS6 5QA'),
    );

    expect(listRenderedTexts()).toEqual(expectedTexts);
  },
);

it('a search keystroke that keeps the results re-renders only their heading', async () => {
  await renderForm(api, buildDraft({ step: 'ChooseInstitutions' }));
  const searchField = screen.getByLabelText('Search institutions');
  await act(async () => fireEvent.changeText(searchField, 'har'));
  typographySpy.mockClear();

  await act(async () => fireEvent.changeText(searchField, 'harb'));

  expect(listRenderedTexts()).toEqual(['Results']);
});
