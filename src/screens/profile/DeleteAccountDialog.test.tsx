import {
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import { setUpApiStub, type StubResponse } from '../../../test/api-stub';
import { buildPage, buildRequest } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes';
import { renderWithProviders } from '../../../test/render';
import type { RequestStatus } from '../../types/api';
import { DeleteAccountDialog } from './DeleteAccountDialog';

const api = setUpApiStub();

async function confirmDeletion() {
  const onClose = jest.fn();
  await renderWithProviders(<DeleteAccountDialog onClose={onClose} />, {
    services: createFakeServices({ apiUrl: api.url }),
  });
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  return { onClose };
}

test('explains that queued emails block the deletion', async () => {
  api.setResponse('DELETE /me', {
    status: 409,
    body: { code: 'deletion_blocked_emails_queued' },
  });

  await confirmDeletion();

  expect(
    await screen.findByText(/still emailing your institutions/),
  ).toBeOnTheScreen();
});

test('shows the blocking reason in the native modal that is already presented', async () => {
  api.setResponse('DELETE /me', { status: 409, body: { code: 'last_admin' } });
  await confirmDeletion();
  const modal = screen.UNSAFE_getByType(Modal);

  await screen.findByText(/only administrator/);

  expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);
});

test('shows a server error and allows another attempt', async () => {
  api.setResponse('DELETE /me', { status: 500 });

  await confirmDeletion();

  expect(
    await screen.findByText('Something went wrong, try again'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Delete my account' }),
  ).not.toBeBusy();
});

test("stays open on Android's back button while the deletion is in progress", async () => {
  api.setResponse('DELETE /me', { status: 500 });
  const { onClose } = await confirmDeletion();

  fireEvent(screen.getByRole('heading'), 'requestClose');
  await screen.findByText('Something went wrong, try again');

  expect(onClose).not.toHaveBeenCalled();
});

describe('with a pending request', () => {
  const request = buildRequest({ status: 'pending' });

  function setRequestStatus(status: RequestStatus) {
    api.setResponse('GET /requests', {
      body: buildPage([{ ...request, status }]),
    });
  }

  async function withdrawRequest(
    resultingStatus: RequestStatus,
    response: StubResponse,
  ) {
    setRequestStatus('pending');
    api.setResponse('DELETE /me', {
      status: 409,
      body: { code: 'deletion_blocked_pending' },
    });
    api.setResponse(`POST /requests/${request.id}/withdraw`, () => {
      setRequestStatus(resultingStatus);
      return response;
    });
    await confirmDeletion();
    await fireEventAsync.press(
      await screen.findByRole('button', {
        name: 'Withdraw request',
        busy: false,
      }),
    );
  }

  test('returns to the confirmation after a withdrawal whose response was lost', async () => {
    await withdrawRequest('withdrawn', { isLost: true });

    await screen.findByText('Your request was withdrawn.');
    expect(screen.queryByText(/We got no reply/)).toBeNull();
  });

  test('removes the withdraw button when the review starts', async () => {
    await withdrawRequest('in_review', {
      status: 409,
      body: { code: 'invalid_status' },
    });

    await screen.findByText(/Your request is being reviewed/);
    expect(screen.queryByText('Withdraw request')).toBeNull();
  });
});
