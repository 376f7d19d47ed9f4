import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../test/api-stub';
import { buildDraft, harbourBank, renderForm } from '../../../test/drafts';
import { buildInstitution } from '../../../test/factories';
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

function changeText(label: string, text: string) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

test.each<[DraftStep, string, string[]]>([
  ['CurrentAddress', 'Address line 1', ['Address line 1']],
  ['NewAddress', 'Postcode', ['Postcode']],
  ['ChooseInstitutions', 'Account number for Harbour Bank', ['Account number']],
  [
    'Review',
    'Message to the reviewer',
    ['Message to the reviewer', ' (optional)', '7 / 1000'],
  ],
])(
  're-renders on a keystroke on %s only "%s"',
  async (step, label, expectedTexts) => {
    const customerReferences = { [harbourBank.id]: '1' };
    await renderForm(api, buildDraft({ step, customerReferences }));
    typographySpy.mockClear();

    await changeText(label, 'BS6 5QA');

    expect(listRenderedTexts()).toEqual(expectedTexts);
  },
);

test('re-renders no text when a search keystroke keeps the results', async () => {
  await renderForm(api, buildDraft({ step: 'ChooseInstitutions' }));
  await changeText('Search by name or kind', 'har');
  typographySpy.mockClear();

  await changeText('Search by name or kind', 'harb');

  expect(listRenderedTexts()).toEqual([]);
});

test('re-renders only the offer’s title and button on a search keystroke without a match', async () => {
  const unlistedInstitutionNames = ['Riverside Dental'];
  await renderForm(
    api,
    buildDraft({ step: 'ChooseInstitutions', unlistedInstitutionNames }),
  );
  await changeText('Search by name or kind', 'Gy');
  typographySpy.mockClear();

  await changeText('Search by name or kind', 'Gym');

  expect(listRenderedTexts()).toEqual([
    'Gym isn’t on our list',
    'Add to my list',
  ]);
});

test('re-renders only a member’s reference field on a keystroke among 5,000 institutions', async () => {
  const member = {
    fullName: 'Dev Okafor',
    institutionIds: [harbourBank.id],
    customerReferences: { [harbourBank.id]: '1' },
  };
  const otherInstitutions = Array.from({ length: 4999 }, () =>
    buildInstitution(),
  );
  await renderForm(
    api,
    buildDraft({ step: 'ChooseInstitutions', householdMembers: [member] }),
    {
      institutions: [harbourBank, ...otherInstitutions],
    },
  );
  // FlashList renders its off-screen rows one frame after the visible ones.
  await waitFor(() => new Promise(requestAnimationFrame));
  typographySpy.mockClear();

  await changeText('Dev’s account number for Harbour Bank', '12');

  expect(listRenderedTexts()).toEqual(['Dev’s account number']);
});
