import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import { buildDraft, getButton, renderForm } from '../../../../test/drafts';
import { buildRequest } from '../../../../test/factories';
import { blankAddress, blankDraft } from '../../../redux/draft/draft';
import { getEffectiveDateRange } from '../../../utils/calendar-date';

const api = setUpApiStub();

/** The host instance records its props, so the label identifies the field that was focused. */
function getLastFocusedLabel(): string | undefined {
  const { contexts } = jest.mocked(TextInput.prototype.focus).mock;
  return (contexts.at(-1) as TextInput | undefined)?.props['aria-label'];
}

afterEach(() => jest.restoreAllMocks());

test('defaults to the region of the phone, with its labels', async () => {
  await renderForm(api, blankDraft, {
    locale: { languageCode: 'en', regionCode: 'US' },
  });
  expect(getButton('Country, United States')).toBeVisible();
  expect(screen.getByLabelText('ZIP code')).toBeVisible();
});

test('asks for a country when the region of the phone is unknown', async () => {
  await renderForm(api, blankDraft, {
    locale: { languageCode: 'en', regionCode: '419' },
  });
  await userEvent.press(getButton('Next'));
  expect(screen.getByRole('alert', { name: 'Choose a country' })).toBeVisible();
});

test('names each empty field in its error', async () => {
  await renderForm(api, blankDraft, {
    locale: { languageCode: 'en', regionCode: 'US' },
  });
  await userEvent.press(getButton('Next'));
  for (const name of [
    'Enter the number and street',
    'Enter the city',
    'Enter the ZIP code',
  ]) {
    expect(await screen.findByRole('alert', { name })).toBeVisible();
  }
});

test('clears the error of a field as it is corrected', async () => {
  await renderForm(api, blankDraft);
  await userEvent.press(getButton('Next'));
  await userEvent.paste(screen.getByLabelText('Address line 1'), '1 High St');
  expect(screen.queryByText('Enter the number and street')).toBeNull();
  expect(screen.getAllByRole('alert')).toHaveLength(2);
});

test('hides the errors when another country is selected', async () => {
  await renderForm(api, blankDraft);
  await userEvent.press(getButton('Next'));
  await userEvent.press(getButton(/^Country/));
  await userEvent.press(screen.getByRole('radio', { name: 'Germany' }));
  expect(screen.queryAllByRole('alert')).toEqual([]);
});

test('does not count Next on a blank form as an edit', async () => {
  const { getDraft } = await renderForm(api, blankDraft);
  await userEvent.press(getButton('Next'));
  expect(getDraft().isEdited).toBe(false);
});

test('saves the normalized address on Next', async () => {
  const { getDraft } = await renderForm(api, buildDraft());
  await userEvent.paste(screen.getByLabelText('Town or city'), ' Leeds ');
  await userEvent.press(getButton('Next'));
  expect(getDraft().currentAddress.city).toBe('Leeds');
});

test('finds the United Kingdom by "uk"', async () => {
  await renderForm(api, blankDraft);
  await userEvent.press(getButton(/^Country/));
  await userEvent.paste(screen.getByRole('searchbox'), 'uk');
  expect(screen.getByRole('radio')).toHaveAccessibleName('United Kingdom');
});

test('does not prefill over an address that the user entered', async () => {
  await renderForm(api, buildDraft(), { lastApprovedRequest: buildRequest() });
  expect(screen.getByLabelText('Address line 1')).toHaveDisplayValue(
    '12 Mill Lane',
  );
});

test('saves each keystroke in the draft', async () => {
  const { getDraft } = await renderForm(api, blankDraft);
  fireEvent.changeText(screen.getByLabelText('Town or city'), 'Mün');
  expect(getDraft().currentAddress.city).toBe('Mün');
});

test('moves to the next field on Return', async () => {
  await renderForm(api, blankDraft);
  await userEvent.type(screen.getByLabelText('Town or city'), 'Leeds', {
    submitEditing: true,
  });
  await waitFor(() => expect(getLastFocusedLabel()).toBe('Postcode'));
});

test('focuses the first invalid field in the order of the country', async () => {
  await renderForm(api, blankDraft, {
    locale: { languageCode: 'en', regionCode: 'JP' },
  });
  await userEvent.press(getButton('Next'));
  await waitFor(() => expect(getLastFocusedLabel()).toBe('Postal code'));
});

test('hints at an unusual postal code', async () => {
  await renderForm(api, buildDraft());
  await userEvent.paste(screen.getByLabelText('Postcode'), '12345');
  expect(screen.getByText(/usually looks like EC1Y 8SY/)).toBeVisible();
});

test('accepts an unusual postal code', async () => {
  await renderForm(api, buildDraft());
  await userEvent.paste(screen.getByLabelText('Postcode'), '12345');
  await userEvent.press(getButton('Next'));
  expect(await screen.findByText('Step 2 of 5')).toBeVisible();
});

test('fills in N/A again when the postal code of a country without any is cleared', async () => {
  const currentAddress = {
    ...blankAddress,
    country: 'QA',
    line1: 'Building 5',
    city: 'Doha',
    postalCode: 'N/A',
  };
  const { getDraft } = await renderForm(api, buildDraft({ currentAddress }));
  await userEvent.clear(screen.getByLabelText('Postal code'));

  await userEvent.press(getButton('Next'));

  expect(await screen.findByText('Step 2 of 5')).toBeVisible();
  expect(getDraft().currentAddress.postalCode).toBe('N/A');
});

test('disables Next for the same address whose region was chosen by its Latin name', async () => {
  const currentAddress = {
    ...blankAddress,
    country: 'JP',
    line1: '見本町1-2-3',
    city: '世田谷区',
    region: '東京都',
    postalCode: '154-0023',
  };
  const newAddress = { ...currentAddress, region: 'Tokyo' };
  await renderForm(
    api,
    buildDraft({ step: 'NewAddress', currentAddress, newAddress }),
  );
  expect(getButton('Next')).toBeDisabled();
});

test('keeps what was typed when the back gesture leaves a step', async () => {
  const { navigation } = await renderForm(
    api,
    buildDraft({ step: 'NewAddress' }),
  );
  await userEvent.paste(screen.getByLabelText('Address line 2'), 'Flat 9');

  await act(async () => navigation.goBack());
  await userEvent.press(getButton('Next'));

  await screen.findByText('Step 2 of 5');
  expect(screen.getByLabelText('Address line 2')).toHaveDisplayValue('Flat 9');
});

test('requires the effective date', async () => {
  await renderForm(api, buildDraft({ step: 'NewAddress', effectiveDate: '' }));
  await userEvent.press(getButton('Next'));
  expect(screen.getByText('Choose the date of your move')).toBeVisible();
});

test('reports a saved date that has fallen out of range', async () => {
  const draft = buildDraft({ step: 'NewAddress', effectiveDate: '2020-01-01' });
  await renderForm(api, draft);
  expect(screen.getByText(/no more than 90 days ago/)).toBeVisible();
});

test('takes the date from the Android dialog without a second confirmation', async () => {
  const { getDraft } = await renderForm(
    api,
    buildDraft({ step: 'NewAddress' }),
  );
  jest.replaceProperty(Platform, 'OS', 'android');
  const { latest } = getEffectiveDateRange(new Date());

  await userEvent.press(getButton(/^Use this address from/));
  fireEvent(screen.getByLabelText('Calendar'), 'change', latest);

  expect(getDraft().effectiveDate).toBe(latest);
});

test('warns at the field until an address that needs a state has one', async () => {
  const currentAddress = { ...buildDraft().currentAddress, country: 'US' };
  await renderForm(api, buildDraft({ currentAddress }));
  expect(screen.getByText('Mail there usually needs this.')).toBeVisible();

  await userEvent.press(getButton(/^State/));
  await userEvent.press(screen.getByRole('radio', { name: 'Alabama' }));

  expect(screen.queryByText('Mail there usually needs this.')).toBeNull();
});

test('does not warn about the state of a blank address', async () => {
  await renderForm(api, blankDraft, {
    locale: { languageCode: 'en', regionCode: 'US' },
  });
  expect(screen.queryByText('Mail there usually needs this.')).toBeNull();
});

test('stores N/A for an Irish address without an Eircode', async () => {
  const currentAddress = {
    ...buildDraft().currentAddress,
    country: 'IE',
    postalCode: '',
  };
  const { getDraft } = await renderForm(api, buildDraft({ currentAddress }));
  await userEvent.press(getButton('I don’t have one'));
  expect(getDraft().currentAddress.postalCode).toBe('N/A');
});

test('does not offer to omit a postal code that mail needs', async () => {
  await renderForm(api, blankDraft);
  expect(screen.queryByText('I don’t have one')).toBeNull();
});

test.each([
  ['android', 'street-address', 'postal-address-extended'],
  ['ios', 'address-line1', 'address-line2'],
] as const)(
  'autofills the street lines on %s',
  async (platform, ...expectedHints) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await renderForm(api, blankDraft);
    const hints = screen
      .getAllByLabelText(/^Address line/)
      .map(({ props }) => props.autoComplete);
    expect(hints).toEqual(expectedHints);
  },
);
