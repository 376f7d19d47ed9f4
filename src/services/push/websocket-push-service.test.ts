import { createFakeServices } from '../../../test/fakes';
import { createWebSocketPushService } from './websocket-push-service';

const createInstallation = () =>
  createFakeServices({ notificationsPermission: 'granted' });

test('keeps the token across launches', async () => {
  const installation = createInstallation();
  const token = await createWebSocketPushService(installation).register();

  expect(await createWebSocketPushService(installation).register()).toBe(token);
});

test('returns one token to concurrent first calls', async () => {
  const push = createWebSocketPushService(createInstallation());

  const tokens = await Promise.all([push.register(), push.register()]);

  expect(tokens[0]).toBe(tokens[1]);
});

test('gives each installation its own token', async () => {
  const token =
    await createWebSocketPushService(createInstallation()).register();

  expect(
    await createWebSocketPushService(createInstallation()).register(),
  ).not.toBe(token);
});
