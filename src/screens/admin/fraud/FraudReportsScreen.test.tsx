import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setUpApiStub, type StubResponse } from '../../../../test/api-stub';
import { buildAuditEvent, buildPage } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes';
import { renderWithProviders } from '../../../../test/render';
import {
  admin,
  buildReviewResponse,
  pressButton,
  renderReview,
} from '../../../../test/review-screen';
import { baseApi, tagTypes } from '../../../redux/api';
import type { FraudReport } from '../../../types/api';
import { FraudReportsScreen } from './FraudReportsScreen';

const api = setUpApiStub();
const Stack = createNativeStackNavigator();
const report: FraudReport = {
  id: 'report-1',
  requestId: '1',
  referenceCode: 'RA-7K2M-9QXD',
  requesterName: 'Maya Okafor',
  requesterDeleted: false,
  institutionId: 'bank',
  institutionName: 'Harbour Bank',
  note: 'Our customer has not moved.',
  reportedAt: '2027-01-10T09:12:00Z',
  isRetracted: false,
  status: 'open',
};
const recallRoute = 'POST /admin/requests/1/recall';
const dismissRoute = 'POST /admin/fraud-reports/report-1/dismiss';
const recallLabel = 'Recall: Harbour Bank, RA-7K2M-9QXD';
const dismissLabel = 'Dismiss: Harbour Bank, RA-7K2M-9QXD';
const recallNote = 'The bank says that its customer has not moved.';
const alreadyCancelledText = 'Someone else has already cancelled this move';

/** Serves the report with `status`, and returns its request's response. `recallerId` has recalled the move. */
function serveReport(status: FraudReport['status'], recallerId?: string) {
  const response = buildReviewResponse({
    status: 'approved',
    fraudReports: [{ ...report, status }],
    ...(recallerId && {
      cancelledAt: report.reportedAt,
      isRecalled: true,
      auditEvents: [
        buildAuditEvent({ action: 'recalled', actorId: recallerId }),
      ],
    }),
  });
  api.setResponse('GET /admin/requests/1', response);
  api.setResponse('GET /admin/fraud-reports', {
    body: buildPage(status === 'open' ? [report] : []),
  });
  return response;
}

async function renderReports() {
  serveReport('open');
  const { store } = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="FraudReports" component={FraudReportsScreen} />
    </Stack.Navigator>,
    { user: admin, services: createFakeServices({ apiUrl: api.url }) },
  );
  await screen.findByText('“Our customer has not moved.”');
  return store;
}

async function confirmRecall(note = recallNote) {
  await pressButton(recallLabel);
  await userEvent.paste(
    screen.getByLabelText('Why are you recalling it?'),
    note,
  );
  await pressButton('Recall and tell institutions');
}

async function confirmDismissal() {
  await pressButton(dismissLabel);
  await pressButton('Dismiss report');
}

test('sends the note of a recall and removes the report', async () => {
  await renderReports();
  api.setResponse(recallRoute, () => serveReport('move_cancelled', admin.id));

  await confirmRecall();

  expect(await screen.findByText('Move recalled')).toBeVisible();
  expect(await screen.findByText('No open reports')).toBeVisible();
  expect(api.listCalls(recallRoute)[0].body).toEqual({ note: recallNote });
});

test('requires a recall note of 10 characters', async () => {
  await renderReports();
  await confirmRecall('Fraud');
  expect(screen.getByText(/at least 10 characters/)).toBeOnTheScreen();
  expect(api.listCalls(recallRoute)).toEqual([]);
});

test('does not report another admin’s recall as this admin’s', async () => {
  await renderReports();
  api.setResponse(recallRoute, () => serveReport('move_cancelled', 'other'));
  await confirmRecall();
  await waitFor(() =>
    expect(screen.queryByText(/^Recall RA/)).not.toBeOnTheScreen(),
  );
  expect(screen.getByText(alreadyCancelledText)).toBeVisible();
});

test('removes the recall button when another admin recalls the move', async () => {
  const store = await renderReports();
  await pressButton(recallLabel);
  serveReport('move_cancelled', 'other');

  act(() => {
    store.dispatch(baseApi.util.invalidateTags([...tagTypes]));
  });

  await screen.findByText(alreadyCancelledText);
  expect(screen.queryByText('Recall and tell institutions')).toBeNull();
});

test('does not confirm a lost recall from a dismissed report', async () => {
  await renderReports();
  api.setResponse(recallRoute, () => {
    serveReport('dismissed');
    return { isLost: true };
  });
  await confirmRecall();
  await screen.findByText('No open reports', { includeHiddenElements: true });
  expect(screen.getByDisplayValue(recallNote)).toBeOnTheScreen();
  expect(screen.queryByText('Move recalled')).toBeNull();
});

test('reports another admin’s recall instead of a dismissal', async () => {
  await renderReports();
  api.setResponse(dismissRoute, {
    body: { ...report, status: 'move_cancelled' },
  });
  await confirmDismissal();
  expect(await screen.findByText(alreadyCancelledText)).toBeVisible();
});

describe.each([
  {
    route: recallRoute,
    confirmAction: confirmRecall,
    confirmLabel: 'Recall and tell institutions',
    closeLabel: 'Close',
    applyAction: () => serveReport('move_cancelled', admin.id),
    successText: 'Move recalled',
  },
  {
    route: dismissRoute,
    confirmAction: confirmDismissal,
    confirmLabel: 'Dismiss report',
    closeLabel: 'Cancel',
    applyAction: () => serveReport('dismissed'),
    successText: 'Report dismissed',
  },
])('$route', ({ route, confirmAction, applyAction, ...texts }) => {
  test('shows its success after a lost response', async () => {
    await renderReports();
    api.setResponse(route, () => {
      applyAction();
      return { isLost: true };
    });
    await confirmAction();
    expect(await screen.findByText(texts.successText)).toBeVisible();
  });

  test('ignores presses while its call runs', async () => {
    let respond = (_response: StubResponse) => {};
    await renderReports();
    api.setResponse(route, () => new Promise(resolve => (respond = resolve)));
    await confirmAction();
    await waitFor(() => expect(api.listCalls(route)).toHaveLength(1));

    await pressButton(texts.confirmLabel);
    await pressButton(texts.closeLabel);
    respond({ status: 500 });

    await screen.findByText('Something went wrong, try again');
    expect(api.listCalls(route)).toHaveLength(1);
  });
});

describe('on its request', () => {
  test('dismisses an open report', async () => {
    await renderReview(api, { status: 'approved', fraudReports: [report] });
    api.setResponse(dismissRoute, () => {
      serveReport('dismissed');
      return { body: { ...report, status: 'dismissed' } };
    });
    await confirmDismissal();
    expect(await screen.findByText(/^Dismissed · reported/)).toBeVisible();
    expect(screen.queryByLabelText(dismissLabel)).toBeNull();
  });

  test('recalls a move without a report', async () => {
    await renderReview(api, { status: 'approved' });
    await pressButton('Recall this move');
    expect(screen.getByText('Recall RA-7K2M-9QXD?')).toBeOnTheScreen();
  });

  test('offers no recall of the admin’s own move', async () => {
    await renderReview(api, { status: 'approved', userId: admin.id });
    expect(screen.queryByText('Recall this move')).toBeNull();
  });
});
