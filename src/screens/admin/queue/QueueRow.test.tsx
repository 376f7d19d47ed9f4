import { screen } from '@testing-library/react-native';
import { buildAdmin, buildQueueItem } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes';
import { renderWithProviders } from '../../../../test/render';
import { QueueRow } from './QueueRow';

test('names a deleted requester in the admin’s language', async () => {
  const item = buildQueueItem({
    requesterName: 'Deleted user',
    requesterDeleted: true,
  });
  await renderWithProviders(
    <QueueRow item={item} currentTime={Date.now()} showsStatus={false} />,
    {
      user: buildAdmin(),
      services: createFakeServices({
        locale: { languageCode: 'es', regionCode: 'ES' },
      }),
    },
  );
  expect(
    await screen.findByRole('button', { name: /^Usuario eliminado,/ }),
  ).toBeOnTheScreen();
});
