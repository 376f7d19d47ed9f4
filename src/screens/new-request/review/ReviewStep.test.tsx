import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildDraft,
  buildSubmittedRequest,
  draftId,
  getButton,
  harbourBank,
  renderForm,
  waitForQueries,
} from '../../../../test/drafts';
import {
  buildInstitution,
  buildPage,
  buildRequest,
} from '../../../../test/factories';
import { blankAddress, type Draft } from '../../../redux/draft/draft';

const api = setUpApiStub();
const cityWater = buildInstitution({ name: 'City Water' });

function renderStep(overrides: Partial<Draft> = {}) {
  api.setResponse('POST /requests', { body: buildRequest({ id: draftId }) });
  return renderForm(api, buildDraft({ step: 'Review', ...overrides }), {
    institutions: [cityWater, harbourBank],
  });
}

test('confirms a submission', async () => {
  await renderStep();
  await userEvent.press(getButton('Submit request'));
  expect(await screen.findByText('Request submitted')).toBeVisible();
});

test('opens the request after a submission', async () => {
  const { navigation } = await renderStep();
  await userEvent.press(getButton('Submit request'));
  await screen.findByText('Request submitted');
  await waitFor(() =>
    expect(navigation.getRootState()?.routes).toMatchObject([
      { name: 'RequestDetail', params: { requestId: draftId } },
    ]),
  );
});

test('sends one request for two taps', async () => {
  await renderStep();
  api.setResponse('POST /requests', () => new Promise(() => {}));
  await userEvent.press(getButton('Submit request'));
  await waitFor(() => expect(api.listCalls('POST /requests')).not.toEqual([]));
  await userEvent.press(getButton('Submit request'));
  expect(api.listCalls('POST /requests')).toHaveLength(1);
});

test('keeps the form after a server error', async () => {
  const { store } = await renderStep({ userMessage: 'Hello' });
  api.setResponse('POST /requests', { status: 500 });
  await userEvent.press(getButton('Submit request'));
  await screen.findByText('Something went wrong, try again');
  await waitForQueries(store);
  expect(screen.getByLabelText('Message to the reviewer')).toHaveDisplayValue(
    'Hello',
  );
});

test.each<[string, Partial<Draft>]>([
  ['Your new address needs correcting', { newAddress: blankAddress }],
  ['must differ', { newAddress: buildDraft().currentAddress }],
  ['no more than 90 days ago', { effectiveDate: '2020-01-01' }],
  ['Choose at least one institution', { institutions: [] }],
  ['Add at least one document', { documents: [] }],
  ['Use 1000 characters or fewer', { userMessage: 'a'.repeat(1001) }],
])('shows "%s" and sends nothing', async (message, overrides) => {
  await renderStep(overrides);
  await userEvent.press(getButton('Submit request'));
  await screen.findByText(/Some details need correcting/);
  expect(screen.getByText(message, { exact: false })).toBeVisible();
  expect(api.listCalls('POST /requests')).toEqual([]);
});

test('returns from a Change link by the back gesture', async () => {
  const { navigation } = await renderStep();
  await userEvent.press(getButton('Change current address'));
  expect(screen.getByText('Step 1 of 5')).toBeVisible();
  await act(async () => navigation.goBack());
  expect(screen.getByText('Step 5 of 5')).toBeVisible();
});

test('previews each notice with only that institution’s reference', async () => {
  await renderStep({
    institutions: [harbourBank, cityWater],
    customerReferences: { [harbourBank.id]: 'B-1', [cityWater.id]: 'W-2' },
  });
  await userEvent.press(getButton('See what they will receive'));
  await userEvent.press(screen.getByRole('radio', { name: 'City Water' }));
  expect(screen.getByText('W-2')).toBeOnTheScreen();
  expect(screen.queryByText('B-1')).toBeNull();
});

test('warns about an unusual postal code', async () => {
  const newAddress = { ...buildDraft().newAddress, postalCode: '12345' };
  await renderStep({ newAddress });
  expect(screen.getByText(/Is 12345 right\?/)).toBeVisible();
});

test('names an institution that the server rejects as inactive', async () => {
  const { store } = await renderStep();
  const fieldErrors = { [`institutionIds.${harbourBank.id}`]: 'inactive' };
  api.setResponse('GET /institutions', { body: buildPage([cityWater]) });
  api.setResponse('POST /requests', {
    status: 422,
    body: { code: 'validation_failed', fieldErrors },
  });
  await userEvent.press(getButton('Submit request'));
  await screen.findByText(/This institution is no longer available/);
  await waitForQueries(store);
  expect(screen.getByText(/Harbour Bank is no longer available/)).toBeVisible();
});

test('previews a reference under the label that the server resolved', async () => {
  await renderStep({ customerReferences: { [harbourBank.id]: 'B-1' } });
  await userEvent.press(getButton('See what they will receive'));
  expect(screen.getByText('Account number')).toBeOnTheScreen();
});

test('warns about a US address without a state', async () => {
  const newAddress = { ...buildDraft().newAddress, country: 'US' };
  await renderStep({ newAddress });
  expect(screen.getByText(/Your new address has no state/)).toBeVisible();
});

describe('while the submission runs', () => {
  async function startSubmission() {
    const context = await renderStep();
    api.setResponse('POST /requests', () => new Promise(() => {}));
    await userEvent.press(getButton('Submit request'));
    return context;
  }

  test('ignores the back gesture', async () => {
    const { navigation } = await startSubmission();
    await act(async () => navigation.goBack());
    expect(screen.getByText('Step 5 of 5')).toBeVisible();
  });

  test('disables the controls that leave the step', async () => {
    await startSubmission();
    for (const name of ['Back', 'Close', 'Change current address']) {
      expect(getButton(name)).toBeDisabled();
    }
  });
});

test('shows success when the list has a submission whose response was lost', async () => {
  const { getDraft } = await renderStep();
  const request = buildSubmittedRequest(getDraft());
  api.setResponse('POST /requests', { isLost: true });
  api.setResponse('GET /requests', { body: buildPage([request]) });
  await userEvent.press(getButton('Submit request'));
  expect(await screen.findByText('Request submitted')).toBeVisible();
});
