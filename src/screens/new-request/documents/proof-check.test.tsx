import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildDraft,
  buildDraftDocument,
  draftId,
  getButton,
  renderForm,
  waitForQueries,
} from '../../../../test/drafts';
import {
  buildProofCheck,
  flatDifference,
  nothingRead,
} from '../../../../test/proof-checks';
import type { Draft } from '../../../redux/draft/draft';
import { createMember } from '../../../redux/draft/household';
import { applyEvents } from '../../../redux/live-updates';
import { draftReplaced } from '../../../redux/draft/draft-slice';
import type { AppStore } from '../../../redux/store';
import type { ProofCheck } from '../../../types/api';

const api = setUpApiStub();
const checkRoute = `POST /requests/${draftId}/proof-check`;
const document = buildDraftDocument({ fileName: 'bill.pdf' });
const pending = { ...nothingRead, status: 'pending' } as const;
const pendingText = 'Looking for your name and address…';
const matchText = 'Your name and address are on it';
const question = 'Is it Flat 2 or Flat 8?';

function setCheck(overrides: Partial<ProofCheck> = {}) {
  api.setResponse(checkRoute, {
    body: buildProofCheck(document.key, overrides),
  });
}

const renderStep = (overrides: Partial<Draft> = {}) =>
  renderForm(
    api,
    buildDraft({ step: 'Documents', documents: [document], ...overrides }),
  );

function emitDocumentChanged(store: AppStore) {
  act(() =>
    store.dispatch(
      applyEvents([{ type: 'document_changed', requestId: draftId }]),
    ),
  );
}

test('replaces the pending line with the result on document_changed', async () => {
  setCheck(pending);
  const { store } = await renderStep();
  expect(screen.getByText(pendingText)).toBeVisible();

  setCheck();
  emitDocumentChanged(store);

  expect(await screen.findByText(matchText)).toBeVisible();
  expect(api.listCalls(checkRoute)).toHaveLength(2);
});

test('shows the pending line before the first response', async () => {
  api.setResponse(checkRoute, () => new Promise(() => {}));
  const { store } = await renderStep({ documents: [] });

  await act(async () =>
    store.dispatch(
      draftReplaced(buildDraft({ step: 'Documents', documents: [document] })),
    ),
  );

  expect(await screen.findByText(pendingText)).toBeVisible();
});

test('checks again after an event that arrives during a check', async () => {
  setCheck(pending);
  const { store } = await renderStep();
  api.setResponse(checkRoute, () => {
    setCheck();
    emitDocumentChanged(store);
    return { body: buildProofCheck(document.key, pending) };
  });

  emitDocumentChanged(store);

  expect(await screen.findByText(matchText)).toBeVisible();
});

test('outlines each region of the page and describes it in the label', async () => {
  setCheck();
  await renderStep();

  expect(await screen.findAllByTestId('proof-outline')).toHaveLength(2);
  expect(
    screen.getByRole('img', {
      name: 'Page 1 of bill.pdf, with the name and address outlined',
    }),
  ).toBeVisible();
});

test.each<[string, Partial<ProofCheck>, RegExp]>([
  [
    'only the current address',
    { addressMatch: 'not_found', hasOnlyCurrentAddress: true },
    /shows your current address, not the new one/,
  ],
  [
    'no address',
    { addressMatch: 'not_found' },
    /couldn’t find your new address/,
  ],
  ['no name', { nameMatch: 'not_found' }, /couldn’t find your name on it/],
  [
    'neither',
    { addressMatch: 'not_found', nameMatch: 'not_found' },
    /couldn’t find your name or new address/,
  ],
  [
    'a member’s name',
    { householdName: 'Dev Okafor' },
    /Dev Okafor’s name and your address are on it/,
  ],
  [
    'a flat that was not typed',
    {
      addressMatch: 'differs',
      differences: [{ field: 'line2', typed: '', read: 'Flat 8' }],
    },
    /Is Flat 8 part of your address\?/,
  ],
])('reports a document with %s', async (_name, overrides, expectedText) => {
  setCheck(overrides);
  await renderStep();
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('shows no result for an unreadable document', async () => {
  setCheck(nothingRead);
  await renderStep();
  expect(screen.queryByText(/your (name|new address) /i)).toBeNull();
});

test('removes the pending line when the check fails', async () => {
  setCheck(pending);
  const { store } = await renderStep();
  expect(screen.getByText(pendingText)).toBeVisible();

  api.setResponse(checkRoute, { status: 500 });
  emitDocumentChanged(store);

  await waitFor(() =>
    expect(screen.queryByText(pendingText)).not.toBeOnTheScreen(),
  );
});

test('sends the household’s names, without blank ones', async () => {
  setCheck();
  await renderStep({
    householdMembers: [createMember(' Dev Okafor '), createMember('')],
  });
  expect(api.listCalls(checkRoute)[0].body).toMatchObject({
    householdNames: ['Dev Okafor'],
  });
});

test('Next does not wait for a pending check', async () => {
  setCheck(pending);
  const { getDraft } = await renderStep();
  await userEvent.press(getButton('Next'));
  await waitFor(() => expect(getDraft().step).toBe('Review'));
});

test('repeats an unanswered difference on the Review step', async () => {
  setCheck(flatDifference);
  await renderStep({ step: 'Review' });
  expect(screen.getByText(/You typed Flat 2, .* say Flat 8/)).toBeVisible();
});

describe('address difference', () => {
  beforeEach(() => setCheck(flatDifference));

  async function editFlat(store: AppStore) {
    await userEvent.press(getButton('Edit address'));
    const field = screen.getByLabelText(/^Address line 2/);
    await userEvent.clear(field);
    await userEvent.type(field, 'Flat 8');
    await userEvent.press(getButton('Next'));
    await screen.findByRole('button', { name: 'Remove bill.pdf' });
    await waitForQueries(store);
  }

  test('is checked once more after Edit address, and not per keystroke', async () => {
    const { store } = await renderStep();
    setCheck();

    await editFlat(store);

    expect(screen.getByText(matchText)).toBeVisible();
    expect(api.listCalls(checkRoute).map(({ body }) => body)).toMatchObject([
      { newAddress: { line2: 'Flat 2' } },
      { newAddress: { line2: 'Flat 8' } },
    ]);
  });

  test('leaves no result for the old address if the next check fails', async () => {
    const { store } = await renderStep();
    api.setResponse(checkRoute, { isLost: true });

    await editFlat(store);

    expect(screen.queryByText(question)).toBeNull();
  });

  test('is settled by "It’s correct", which the draft remembers', async () => {
    const { getDraft } = await renderStep();

    await userEvent.press(getButton('It’s correct'));

    expect(screen.queryByText(question)).toBeNull();
    const { documents, newAddress } = getDraft();
    expect(documents[0].confirmedAddress).toEqual(newAddress);
  });

  test('is asked about again if another address was confirmed', async () => {
    const confirmedAddress = { ...buildDraft().newAddress, line2: 'Flat 3' };
    await renderStep({ documents: [{ ...document, confirmedAddress }] });
    expect(screen.getByText(question)).toBeVisible();
  });
});
