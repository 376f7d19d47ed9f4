import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import { buildDocument, buildReview } from '../../../../test/factories';
import {
  buildProofCheck,
  flatDifference,
  nothingRead,
} from '../../../../test/proof-checks';
import {
  getNoteField,
  pressButton,
  renderReview,
} from '../../../../test/review-screen';
import type { ProofCheck, Review } from '../../../types/api';

const api = setUpApiStub();
const rejectRoute = 'POST /admin/requests/1/reject';
const letter = buildDocument({ id: 'letter', fileName: 'letter.pdf' });
const bill = buildDocument({ id: 'bill', fileName: 'bill.pdf', pageCount: 3 });

function renderProof(
  overrides: Partial<ProofCheck> = {},
  review: Partial<Review> = {},
) {
  const proofCheck = buildProofCheck(bill.id, overrides, 2);
  return renderReview(api, {
    documents: [letter, bill],
    review: buildReview({ proofCheck, ...review }),
  });
}

async function submitRejection() {
  await pressButton('Reject and send note');
  await waitFor(() => expect(api.listCalls(rejectRoute)).toHaveLength(1));
  return api.listCalls(rejectRoute)[0].body;
}

test('opens the proof on the document and page with the best evidence', async () => {
  await renderProof();

  expect(screen.getByText('Document 2 of 2 · Page 2 of 3')).toBeVisible();
  expect(await screen.findAllByTestId('proof-outline')).toHaveLength(2);
});

test('keeps each postal code of a difference on one line', async () => {
  await renderProof({
    addressMatch: 'differs',
    differences: [{ field: 'postalCode', typed: 'BS6 5QT', read: 'BS6 5QA' }],
  });

  expect(
    screen.getByText('Typed BS6\u00A05QT, the document says BS6\u00A05QA', {
      normalizer: text => text,
    }),
  ).toBeVisible();
});

test('labels the results as read by software', async () => {
  await renderProof(flatDifference);

  expect(screen.getByText('Name found: “Ms M Okafor”')).toBeVisible();
  expect(
    screen.getByText('Typed Flat 2, the document says Flat 8'),
  ).toBeVisible();
  expect(screen.getByText(/^Read by software/)).toBeVisible();
});

test('shows no result if nothing was read', async () => {
  await renderProof(nothingRead);
  expect(screen.queryByText(/^Read by software/)).toBeNull();
});

test('reports no missing address while a document is being read', async () => {
  await renderProof({ status: 'pending', addressMatch: 'not_found' });

  expect(screen.getByText('Still reading…')).toBeVisible();
  expect(screen.queryByText('New address not found')).toBeNull();
});

test('prefills the note and the reason from a difference', async () => {
  await renderProof(flatDifference, { requesterLocale: 'es' });
  await pressButton('Reject');

  expect(await submitRejection()).toMatchObject({
    note: expect.stringMatching(/^Indicaste Flat 2, pero .* dice Flat 8\./),
    rejectReason: 'address_mismatch',
  });
});

test('resets the reason when the prefilled note is cleared', async () => {
  await renderProof(flatDifference);
  await pressButton('Reject');
  await userEvent.clear(getNoteField());
  await userEvent.press(screen.getByRole('checkbox', { name: 'Too old' }));

  expect(await submitRejection()).toMatchObject({
    rejectReason: 'invalid_document',
  });
});

test('leaves without a confirmation when the prefill is unedited', async () => {
  const { navigation, getRouteName } = await renderProof(flatDifference);
  await pressButton('Reject');

  act(() => navigation.goBack());

  expect(getRouteName()).toBe('Tabs');
});

test('asks before leaving with an edited prefill', async () => {
  const { navigation, getRouteName } = await renderProof(flatDifference);
  await pressButton('Reject');
  await userEvent.type(getNoteField(), ' Thanks.');

  act(() => navigation.goBack());

  expect(getRouteName()).toBe('ReviewRequest');
});
