import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import { buildAdmin } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes';
import { renderWithProviders } from '../../../../test/render';
import { baseApi } from '../../../redux/api';
import { RevokeNoticesDialog } from './RevokeNoticesDialog';

const api = setUpApiStub();
const bank = { id: 'bank', name: 'Harbour Bank', email: 'new@harbour.example' };
const noticesPath = `/admin/institutions/${bank.id}/misdirected-notices`;
const earlierEmail = 'post@harbour.example';
const mistypedEmail = 'new@harbor.example';

const serveRecipients = (...emails: string[]) =>
  api.setResponse(`GET ${noticesPath}`, {
    body: {
      noticeCount: emails.length,
      recipients: emails.map(recipientEmail => ({
        recipientEmail,
        noticeCount: 1,
        responseCount: 0,
      })),
    },
  });

async function chooseMistypedEmail() {
  serveRecipients(earlierEmail, mistypedEmail);
  const providers = await renderWithProviders(
    <RevokeNoticesDialog visible institution={bank} onClose={() => {}} />,
    { user: buildAdmin(), services: createFakeServices({ apiUrl: api.url }) },
  );
  const row = await screen.findByText(mistypedEmail);
  await act(async () => fireEvent.press(row));
  return providers;
}

test('selects no other address when the chosen one leaves the list', async () => {
  const { store } = await chooseMistypedEmail();
  serveRecipients(earlierEmail);

  await act(async () =>
    store.dispatch(baseApi.util.invalidateTags(['MisdirectedNotices'])),
  );

  await waitFor(() =>
    expect(screen.queryByText(mistypedEmail)).not.toBeOnTheScreen(),
  );
  expect(screen.queryByRole('button', { name: /^Revoke/ })).toBeNull();
});

test('claims no resend when another admin has already revoked the links', async () => {
  await chooseMistypedEmail();
  api.setResponse(`POST ${noticesPath}/revoke`, { body: { noticeCount: 0 } });

  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Revoke and resend' })),
  );

  expect(await screen.findByText(/were already closed/)).toBeVisible();
});
