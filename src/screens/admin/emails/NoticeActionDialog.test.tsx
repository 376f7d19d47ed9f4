import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import { buildAdmin, buildNotification } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes';
import { renderWithProviders } from '../../../../test/render';
import { NoticeActionDialog } from './NoticeActionDialog';

const api = setUpApiStub();
const notification = buildNotification({
  deliveryId: 'chosen',
  recipientEmail: 'post@harbor.example',
});
const revokeRoute = `POST /admin/notifications/${notification.id}/revoke`;

test.each([
  ['the same address', 'post@harbor.example', 'current'],
  ['another address', 'post@harbour.example', 'chosen'],
])(
  'after a resend to %s (%s), Revoke names the %s delivery',
  async (_description, recipientEmail, expectedDeliveryId) => {
    await renderWithProviders(
      <NoticeActionDialog
        visible
        action="revoke"
        notification={notification}
        currentNotification={{
          ...notification,
          deliveryId: 'current',
          recipientEmail,
        }}
        institutionName="Harbour Bank"
        onClose={() => {}}
      />,
      { user: buildAdmin(), services: createFakeServices({ apiUrl: api.url }) },
    );

    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Revoke' })),
    );

    await waitFor(() =>
      expect(api.listCalls(revokeRoute)).toMatchObject([
        { body: { expectedDeliveryId } },
      ]),
    );
  },
);
