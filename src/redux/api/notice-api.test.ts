import { setUpApiStub } from '../../../test/api-stub';
import {
  buildAdmin,
  buildNotification,
  buildRequest,
} from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes';
import { createProviders } from '../../../test/render';
import { noticeApi, requestApi } from '.';

const api = setUpApiStub();

test('stores the deliveryId of a resend without waiting for a refetch', async () => {
  const request = buildRequest();
  const requestId = request.id;
  const notification = buildNotification({ requestId, deliveryId: 'first' });
  const requestRoute = `GET /admin/requests/${requestId}`;
  api.setResponse(requestRoute, {
    body: { ...request, notifications: [notification] },
  });
  api.setResponse(`POST /admin/notifications/${notification.id}/resend`, {
    body: { ...notification, deliveryId: 'second' },
  });
  const { store } = await createProviders({
    user: buildAdmin(),
    services: createFakeServices({ apiUrl: api.url }),
  });
  const { getRequestForReview } = requestApi.endpoints;
  await store.dispatch(getRequestForReview.initiate(requestId));
  api.setResponse(requestRoute, { isLost: true });

  await store.dispatch(
    noticeApi.endpoints.resendNotification.initiate({ notification }),
  );

  expect(
    getRequestForReview.select(requestId)(store.getState()).data?.notifications,
  ).toMatchObject([{ deliveryId: 'second' }]);
});
