import { screen, userEvent } from '@testing-library/react-native';
import { setUpApiStub } from '../../../test/api-stub';
import {
  buildDraft,
  buildSubmittedRequest,
  draftId,
  getButton,
  harbourBank,
  renderForm,
} from '../../../test/drafts';
import {
  buildDocument,
  buildMoveNotification,
  buildRequest,
} from '../../../test/factories';
import { blankDraft, type Draft, type MoveLink } from '../../redux/draft/draft';
import {
  createLinkedDraft,
  createResubmissionDraft,
} from '../../redux/draft/start-thunks';
import { hasSameContent } from '../../redux/draft/submit-thunk';
import type { MoveNotification, RequestDetail } from '../../types/api';

const api = setUpApiStub();
const oldDate = '2020-03-04';
const source = buildRequest({ status: 'approved', effectiveDate: oldDate });
const correctedAddress = { ...buildDraft().newAddress, line2: 'Flat 8' };

function buildLinkedDraft(
  kind: MoveLink['kind'],
  overrides: Partial<Draft> = {},
): Draft {
  const copy = buildDocument({ uploadedAt: new Date().toISOString() });
  return { ...createLinkedDraft(draftId, kind, source, [copy]), ...overrides };
}

function renderLinkedForm(
  draft: Draft,
  notice: Partial<MoveNotification> = {},
) {
  const moveNotifications = [
    buildMoveNotification({ institutionId: harbourBank.id, ...notice }),
  ];
  api.setResponse(`GET /requests/${source.id}`, {
    body: { ...source, moveNotifications },
  });
  api.setResponse('POST /requests', { body: buildRequest({ id: draftId }) });
  return renderForm(api, draft, { requests: [source] });
}

async function submitForm(label: string) {
  await userEvent.press(getButton(label));
  await screen.findByText('Request submitted');
  return api.listCalls('POST /requests')[0].body;
}

describe('Tell more institutions', () => {
  const reviewDraft = buildLinkedDraft('extension', {
    step: 'Review',
    institutions: [harbourBank],
  });

  test('goes from the institutions straight to the review', async () => {
    await renderLinkedForm(
      buildLinkedDraft('extension', { institutions: [harbourBank] }),
    );
    await userEvent.press(getButton(/^Next/));
    expect(screen.getByText('Step 2 of 2')).toBeVisible();
  });

  test('submits the move’s date after 90 days', async () => {
    await renderLinkedForm(reviewDraft);
    expect(await submitForm('Submit request')).toMatchObject({
      extendsRequestId: source.id,
      effectiveDate: oldDate,
    });
  });

  test('offers no change of the addresses or the date', async () => {
    await renderLinkedForm(reviewDraft);
    expect(
      screen.queryByRole('button', { name: /^Change .* address/ }),
    ).toBeNull();
  });

  test.each([
    ['sent', 1],
    ['queued', 1],
    ['failed', 0],
  ] as const)(
    'marks an institution with a %s email as told %d times',
    async (status, expectedCount) => {
      await renderLinkedForm(buildLinkedDraft('extension'), { status });
      expect(screen.queryAllByText(/Already told/)).toHaveLength(expectedCount);
    },
  );

  test('warns before telling an institution twice', async () => {
    await renderLinkedForm(reviewDraft);
    expect(screen.getByText(/We already told Harbour Bank/)).toBeVisible();
  });
});

describe('correction', () => {
  const reviewDraft = buildLinkedDraft('correction', {
    step: 'Review',
    newAddress: correctedAddress,
  });

  test('shows only what changed, and who is told', async () => {
    await renderLinkedForm(reviewDraft);
    expect(
      screen.getByLabelText(/^New address: was .*Flat 2.*, now .*Flat 8/),
    ).toBeVisible();
    expect(screen.queryByLabelText(/^Date: was/)).toBeNull();
    expect(screen.getByText(/what changed: Harbour Bank/)).toBeVisible();
  });

  test('keeps the move’s date and leaves the institutions to the server', async () => {
    await renderLinkedForm(reviewDraft);
    expect(await submitForm('Submit correction')).toMatchObject({
      correctsRequestId: source.id,
      effectiveDate: oldDate,
      institutionIds: [],
    });
  });

  test('is not sent without a change', async () => {
    await renderLinkedForm(buildLinkedDraft('correction', { step: 'Review' }));
    await userEvent.press(getButton('Submit correction'));
    expect(screen.getByText(/Nothing has changed yet/)).toBeVisible();
    expect(api.listCalls('POST /requests')).toEqual([]);
  });

  test('rejects another date that is over 90 days old', async () => {
    await renderLinkedForm({ ...reviewDraft, effectiveDate: '2020-03-05' });
    expect(screen.getByText(/no more than 90 days ago/)).toBeVisible();
  });

  test('matches its request after a lost response, although the server added institutions', () => {
    const request = {
      ...buildSubmittedRequest(reviewDraft),
      institutionIds: [harbourBank.id],
    };
    expect(hasSameContent(reviewDraft, request)).toBe(true);
  });
});

test.each<[Partial<RequestDetail>, Partial<Draft>]>([
  [
    { correctsRequestId: '1' },
    {
      moveLink: { kind: 'correction', requestId: '1' },
      step: 'NewAddress',
      institutions: [],
    },
  ],
  [
    { extendsRequestId: '1' },
    { moveLink: { kind: 'extension', requestId: '1' }, step: 'Documents' },
  ],
])('keeps the link %j in a resubmission', (link, expected) => {
  const request = buildRequest({ ...link, rejectReason: 'address_mismatch' });
  expect(createResubmissionDraft(request)).toMatchObject(expected);
});

test.each<Partial<RequestDetail>>([
  { cancelledAt: '2027-01-11T09:00:00Z' },
  { replacedByRequestId: '2' },
])('does not prefill from a request with %j', async change => {
  const { getDraft } = await renderForm(
    api,
    { ...blankDraft, id: draftId },
    {
      lastApprovedRequest: source,
      requests: [{ ...source, ...change }],
    },
  );
  expect(getDraft().currentAddress.line1).toBe('');
});
