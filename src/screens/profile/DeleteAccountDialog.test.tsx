import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { setUpApiStub } from '../../../test/api-stub';
import { createFakeServices } from '../../../test/fakes';
import { renderWithProviders } from '../../../test/render';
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

it('explains that queued emails block the deletion', async () => {
  api.setResponse('DELETE /me', {
    status: 409,
    body: { code: 'deletion_blocked_emails_queued' },
  });

  await confirmDeletion();

  expect(
    await screen.findByText(/still emailing your institutions/),
  ).toBeOnTheScreen();
});

it('shows a refusal in the native modal that is already presented', async () => {
  api.setResponse('DELETE /me', { status: 409, body: { code: 'last_admin' } });
  await confirmDeletion();
  const modal = screen.UNSAFE_getByType(Modal);

  await screen.findByText(/only administrator/);

  expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);
});

it('shows a server error and allows another attempt', async () => {
  api.setResponse('DELETE /me', { status: 500 });

  await confirmDeletion();

  expect(
    await screen.findByText('Something went wrong, try again'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Delete my account' }),
  ).not.toBeBusy();
});

it("stays open on Android's back button while the deletion is in progress", async () => {
  api.setResponse('DELETE /me', { status: 500 });
  const { onClose } = await confirmDeletion();

  fireEvent(screen.getByRole('heading'), 'requestClose');
  await screen.findByText('Something went wrong, try again');

  expect(onClose).not.toHaveBeenCalled();
});
