import { waitFor } from '@testing-library/react-native';
import { setUpApiStub, type StubResponse } from '../../test/api-stub';
import {
  buildAdmin,
  buildPage,
  buildRequest,
  buildUser,
} from '../../test/factories';
import { createFakeServices, type FakeServices } from '../../test/fakes';
import { createEndedSessions } from '../services/session/ended-sessions';
import { loadSession } from '../services/session/session-storage';
import type { User } from '../types/api';
import { accountApi, requestApi } from './api';
import { fieldChanged } from './draft/draft-slice';
import {
  createSessionController,
  type SessionController,
} from './session-controller';
import { settingsChanged } from './settings-slice';

const api = setUpApiStub();
const user = buildUser();
const request = buildRequest();
const draftFilePath = `${user.id}/draft/bill.pdf`;

let services: FakeServices;
let controller: SessionController;

const getStore = () => controller.getScope()!.store;
const getState = () => getStore().getState();

async function signIn(account: User) {
  api.setResponse('POST /sessions', {
    body: { token: 'secret-token', user: account },
  });
  await controller.completeSignIn({
    authorizationCode: 'code',
    codeVerifier: 'verifier',
  });
}

async function startApp() {
  controller = createSessionController(services);
  await controller.restoreSession();
}

async function restartApp() {
  await controller.getScope()!.close();
  await startApp();
}

async function receiveUnauthorized() {
  api.setResponse('GET /me', { status: 401 });
  await controller.getScope()!.client.sendRequest({ url: '/me' });
  await waitFor(() => expect(getState().session.user).toBeNull());
}

async function loadRequestList() {
  api.setResponse('GET /requests', { body: buildPage([request]) });
  await getStore().dispatch(requestApi.endpoints.listRequests.initiate());
}

beforeEach(async () => {
  services = createFakeServices({ apiUrl: api.url });
  await startApp();
  await signIn(user);
  await loadRequestList();
  getStore().dispatch(fieldChanged({ userMessage: 'Moving in February' }));
  await services.fileStore.writeFile(draftFilePath, new Blob(['%PDF']));
});

describe('restart', () => {
  test('restores the request list and the draft without a network call', async () => {
    await restartApp();
    expect(getState().requestCache.list).toEqual([request]);
    expect(getState().draft.userMessage).toBe('Moving in February');
    expect(api.listCalls('GET /requests')).toHaveLength(1);
  });

  test('restores the latest profile', async () => {
    api.setResponse('GET /me', { body: { ...user, fullName: 'Maya Lee' } });
    await getStore().dispatch(accountApi.endpoints.getUser.initiate());
    await restartApp();
    expect(getState().session.user?.fullName).toBe('Maya Lee');
  });

  test('starts signed out when the keychain is unreadable', async () => {
    jest
      .spyOn(services.secureStorage, 'getItem')
      .mockRejectedValue(new Error('keychain is locked'));
    await restartApp();
    expect(getState().session.user).toBeNull();
  });
});

describe('persistence', () => {
  async function recordUserStoreWrites() {
    await controller.getScope()!.close();
    const userStore = await services.keyValueStorage.openUserStore(user.id);
    jest
      .spyOn(services.keyValueStorage, 'openUserStore')
      .mockResolvedValue(userStore);
    const setItem = jest.spyOn(userStore, 'setItem');
    await startApp();
    // Each of the four user slices is written once after rehydration.
    await waitFor(() => expect(setItem).toHaveBeenCalledTimes(4));
    return setItem;
  }

  test('writes only the draft after a keystroke', async () => {
    const setItem = (await recordUserStoreWrites()).mockClear();
    getStore().dispatch(fieldChanged({ userMessage: 'Moving in March' }));
    await controller.getScope()!.close();
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['persist:draft']);
  });

  test('keeps the token out of the key-value store', async () => {
    const setItem = await recordUserStoreWrites();
    expect(JSON.stringify(setItem.mock.calls)).not.toContain('secret-token');
  });
});

describe('status 401', () => {
  beforeEach(receiveUnauthorized);

  test('ends the session as expired and erases the token', async () => {
    expect(getState().session.endReason).toBe('expired');
    expect(await loadSession(services.secureStorage)).toBeNull();
  });

  test('keeps the draft and its files for the same user', async () => {
    await signIn(user);
    expect(getState().draft.userMessage).toBe('Moving in February');
    expect(await services.files.hasFile(draftFilePath)).toBe(true);
  });

  test('shows another user neither the draft nor the requests', async () => {
    await signIn(buildAdmin());
    expect(getState().draft.userMessage).toBe('');
    expect(getState().requestCache.list).toBeUndefined();
  });
});

describe('downloaded documents', () => {
  const downloadDocument = () =>
    controller
      .getScope()!
      .client.downloadFile({ url: '/documents/1', cacheFileName: '1.pdf' });

  test('are removed by a 401', async () => {
    await downloadDocument();
    await receiveUnauthorized();
    expect(services.fileStore.listPaths()).toEqual([draftFilePath]);
  });

  test("survive a requester's restart", async () => {
    await downloadDocument();
    await restartApp();
    expect(services.fileStore.listPaths()).toHaveLength(2);
  });

  test("are removed by an admin's restart", async () => {
    await signIn(buildAdmin());
    await downloadDocument();
    await restartApp();
    expect(services.fileStore.listPaths()).toEqual([draftFilePath]);
  });
});

describe.each(['signOut', 'deleteAccount'] as const)('%s', action => {
  beforeEach(() => api.setResponse('DELETE /me', { status: 204 }));

  test('removes the draft, the cache and the files', async () => {
    await controller[action]();
    await signIn(user);
    expect(getState().draft.userMessage).toBe('');
    expect(getState().requestCache.list).toBeUndefined();
    expect(services.fileStore.listPaths()).toEqual([]);
  });

  test('keeps the settings', async () => {
    getStore().dispatch(settingsChanged({ themePreference: 'dark' }));
    await controller[action]();
    expect(getState().settings.themePreference).toBe('dark');
  });
});

test('revokes the session on sign-out without waiting for the server', async () => {
  api.setResponse('DELETE /sessions/current', () => new Promise(() => {}));
  await controller.signOut();
  expect(await loadSession(services.secureStorage)).toBeNull();
  await waitFor(() =>
    expect(api.listCalls('DELETE /sessions/current')).toHaveLength(1),
  );
});

test('keeps the session when deletion is rejected', async () => {
  api.setResponse('DELETE /me', { status: 409, body: { code: 'last_admin' } });
  await expect(controller.deleteAccount()).rejects.toMatchObject({
    code: 'last_admin',
  });
  expect(getState().session.user).toEqual(user);
});

describe('deleted account', () => {
  const setDeletionResponse = (response: StubResponse) =>
    api.setResponse(`GET /users/${user.id}/deletion`, response);
  const deleted = { body: { isDeleted: true } };

  test('is reported on a 401', async () => {
    setDeletionResponse(deleted);

    await receiveUnauthorized();

    expect(getState().session.endReason).toBe('deleted');
  });

  test('loses its draft and files on a 401', async () => {
    setDeletionResponse(deleted);

    await receiveUnauthorized();

    expect(services.fileStore.listPaths()).toEqual([]);
    await signIn(user);
    expect(getState().draft.userMessage).toBe('');
  });

  test('is reported when the response to the deletion is lost', async () => {
    api.setResponse('DELETE /me', { status: 504 });
    setDeletionResponse(deleted);

    await controller.deleteAccount();

    expect(getState().session.endReason).toBe('deleted');
  });

  test('is reported on reconnecting if the first check failed', async () => {
    services.device.setState({ isOnline: false });
    setDeletionResponse({ status: 504 });
    await receiveUnauthorized();
    setDeletionResponse(deleted);

    services.device.setState({ isOnline: true });

    await waitFor(() => expect(getState().session.endReason).toBe('deleted'));
  });

  test('loses the draft that an earlier expiry kept, on the next start', async () => {
    services.device.setState({ isOnline: false });
    await receiveUnauthorized();
    await controller.getScope()!.close();
    services.device.setState({ isOnline: true });
    setDeletionResponse(deleted);

    await startApp();

    await waitFor(() => expect(services.fileStore.listPaths()).toEqual([]));
  });

  test('is not assumed on an expiry that follows a failed deletion', async () => {
    api.setResponse('DELETE /me', { status: 504 });
    setDeletionResponse({ body: { isDeleted: false } });
    await expect(controller.deleteAccount()).rejects.toBeDefined();

    await receiveUnauthorized();

    expect(getState().session.endReason).toBe('expired');
    expect(services.fileStore.listPaths()).toEqual([draftFilePath]);
  });
});

describe('offline sign-out', () => {
  const listRevocations = () => api.listCalls('DELETE /sessions/current');
  const listStoredTokens = () =>
    createEndedSessions(services).signedOutTokens.listValues();

  beforeEach(async () => {
    services.device.setState({ isOnline: false });
    await controller.signOut();
  });

  test('revokes the token on reconnecting, also after a restart', async () => {
    await restartApp();

    services.device.setState({ isOnline: true });

    await waitFor(() =>
      expect(listRevocations()).toMatchObject([
        { authorization: 'Bearer secret-token' },
      ]),
    );
  });

  test.each([204, 401])('erases the token after status %d', async status => {
    api.setResponse('DELETE /sessions/current', { status });

    services.device.setState({ isOnline: true });

    await waitFor(async () => expect(await listStoredTokens()).toEqual([]));
  });

  test('keeps the token for another attempt after a server error', async () => {
    api.setResponse('DELETE /sessions/current', { status: 503 });

    await createEndedSessions(services).revokeSignedOutTokens();

    expect(await listStoredTokens()).toEqual(['secret-token']);
  });
});

test('keeps the draft on a 401 that follows a rejected deletion', async () => {
  api.setResponse('DELETE /me', { status: 409, body: { code: 'last_admin' } });
  await expect(controller.deleteAccount()).rejects.toBeDefined();
  await receiveUnauthorized();
  expect(services.fileStore.listPaths()).toEqual([draftFilePath]);
});

test('completes a deletion whose socket closes before the response', async () => {
  let expiry: Promise<void> | undefined;
  api.setResponse('DELETE /me', () => {
    expiry = controller.expireSession();
    return { status: 204 };
  });
  await controller.deleteAccount();
  await expiry;
  expect(getState().session.endReason).toBe('deleted');
  expect(services.fileStore.listPaths()).toEqual([]);
});
