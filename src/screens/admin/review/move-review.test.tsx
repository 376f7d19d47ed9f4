import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildAuditEvent,
  buildDocument,
  buildInstitution,
  buildNotification,
  buildRequest,
  buildReview,
  newAddress,
} from '../../../../test/factories';
import {
  buildReviewResponse,
  pressButton,
  renderReview,
} from '../../../../test/review-screen';
import type { Notification } from '../../../types/api';

const api = setUpApiStub();
const bank = buildInstitution();
const bill = buildDocument({ previewStatus: 'failed' });
const earlierCode = 'RA-2B3C-4D5E';
const timestamp = '2020-03-09T12:00:00Z';
const approvedProofs = [
  {
    documentId: bill.id,
    requestId: '2',
    referenceCode: earlierCode,
    approvedAt: timestamp,
  },
];

describe('correction', () => {
  const correctedRequest = buildRequest({
    id: '2',
    referenceCode: earlierCode,
    newAddress: { ...newAddress, line2: 'Flat 3' },
  });
  const renderCorrection = () =>
    renderReview(api, {
      correctsRequestId: '2',
      documents: [bill],
      review: buildReview({ correctedRequest, approvedProofs }),
    });

  test('shows only the values that differ', async () => {
    await renderCorrection();
    expect(
      screen.getByLabelText(/^New address: was .*Flat 3.* is now .*Flat 2/),
    ).toBeVisible();
    expect(screen.queryByText('Moving date')).toBeNull();
  });

  test('says that its proof was approved for another address', async () => {
    await renderCorrection();
    expect(screen.getByText(/address before this correction/)).toBeVisible();
  });

  test('is confirmed as a correction', async () => {
    await renderCorrection();
    await pressButton('Approve');
    expect(
      screen.getByText('Approve and send a correction to 1 institution?'),
    ).toBeOnTheScreen();
  });
});

describe('extension', () => {
  const renderExtension = (documents = [bill]) =>
    renderReview(api, {
      extendsRequestId: '2',
      institutions: [bank, buildInstitution({ name: 'City Water' })],
      documents,
      review: buildReview({
        approvedProofs,
        repeatedInstitutionIds: [bank.id],
      }),
    });

  test('says that its proof was approved before', async () => {
    await renderExtension();
    expect(screen.getByText('This proof was approved before')).toBeVisible();
  });

  test('names the approved file when another one is new', async () => {
    await renderExtension([
      bill,
      buildDocument({ previewStatus: 'failed', fileName: 'lease.pdf' }),
    ]);
    expect(
      screen.getByText('water-bill.pdf was approved before'),
    ).toBeVisible();
  });

  test('marks the institution that would be notified twice', async () => {
    await renderExtension();
    expect(screen.getAllByText('Already told')).toHaveLength(1);
    await pressButton('Approve');
    expect(
      screen.getByText(/^Harbour Bank was already told of this move/),
    ).toBeOnTheScreen();
  });
});

describe('similar_request warning', () => {
  const renderWarning = (institutionId?: string) =>
    renderReview(api, {
      institutions: [bank],
      review: buildReview({
        warnings: [
          {
            code: 'similar_request',
            requestId: '2',
            referenceCode: earlierCode,
            institutionId,
          },
        ],
      }),
    });

  test('names the institution whose reference matches', async () => {
    await renderWarning(bank.id);
    expect(
      screen.getByText('Another account used this reference at Harbour Bank'),
    ).toBeVisible();
  });

  test('links to the other request without claiming it', async () => {
    api.setResponse(
      'GET /admin/requests/2',
      buildReviewResponse({
        id: '2',
        status: 'pending',
        assignedAdminId: null,
      }),
    );
    const { navigation } = await renderWarning();

    await pressButton(
      `Another account used this name and current address. Compare with ${earlierCode}`,
    );

    await screen.findByRole('button', { name: 'Start review' });
    expect(api.listCalls('POST /admin/requests/2/open')).toEqual([]);
    await pressButton('Back');
    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.params).toEqual({ requestId: '1' }),
    );
  });
});

describe('cancelled or replaced request', () => {
  test('shows who recalled it, and the note', async () => {
    await renderReview(api, {
      status: 'approved',
      cancelledAt: timestamp,
      isRecalled: true,
      auditEvents: [
        buildAuditEvent({
          action: 'recalled',
          actorId: 'colleague',
          note: 'The customer has not moved.',
        }),
      ],
      review: buildReview({ actorNames: { colleague: 'Amara Diallo' } }),
    });
    expect(screen.getByText(/^Recalled by Amara Diallo/)).toBeVisible();
    expect(screen.getByText('The customer has not moved.')).toBeVisible();
    expect(screen.queryByText('Recall this move')).toBeNull();
  });

  test('does not report a cancelled move’s open request as withdrawn by the requester', async () => {
    await renderReview(api, { status: 'withdrawn', cancelledAt: timestamp });
    expect(
      screen.getByText(/^The requester cancelled this move/),
    ).toBeVisible();
    expect(screen.queryByText(/withdrew this request/)).toBeNull();
  });

  test('links to the correction that replaced it', async () => {
    const { navigation } = await renderReview(api, {
      status: 'approved',
      replacedByRequestId: '2',
    });
    await pressButton('A correction replaced this request');
    expect(navigation.getCurrentRoute()?.params).toMatchObject({
      requestId: '2',
    });
  });
});

describe('notice', () => {
  function renderNotice(overrides: Partial<Notification>) {
    const notification = buildNotification({
      institutionId: bank.id,
      ...overrides,
    });
    return renderReview(api, {
      status: 'approved',
      institutions: [bank],
      customerReferences: { [bank.id]: '12345687' },
      notifications: [notification],
      moveNotifications: [
        {
          ...notification,
          institutionName: bank.name,
          institutionCategory: bank.category,
          customerReference: '12345678',
          referenceLabel: 'Account number',
          progress: 'waiting',
          reissuesLeft: 1,
        },
      ],
    });
  }

  test.each<[Partial<Notification>, RegExp]>([
    [{ kind: 'reissue' }, /Resent by the requester/],
    [{ remindedAt: timestamp }, /Reminded .*9 Mar 2020/],
    [{ sortedAt: timestamp }, /Not confirmed by them/],
  ])('with %j says %s', async (overrides, expected) => {
    await renderNotice(overrides);
    expect(screen.getByText(expected)).toBeVisible();
  });

  test('shows the reference that was sent last', async () => {
    await renderNotice({ kind: 'reissue' });
    expect(screen.getByText(/12345678/)).toBeVisible();
    expect(screen.queryByText(/12345687/)).toBeNull();
  });

  test('offers no resend once its move is cancelled', async () => {
    await renderNotice({ status: 'failed', isCancelled: true });
    expect(screen.queryByText('Resend')).toBeNull();
  });
});
