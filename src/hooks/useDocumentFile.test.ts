import { renderHookAsync, waitFor } from '@testing-library/react-native';
import { buildAdmin, buildDocument, buildUser } from '../../test/factories';
import { createProviders } from '../../test/render';
import type { User } from '../types/api';
import { useDocumentFile } from './useDocumentFile';

const document = buildDocument();

async function setUpSession(user: User) {
  const { wrapper, services } = await createProviders({ user });

  async function showDocument() {
    const { result, unmountAsync } = await renderHookAsync(
      () => useDocumentFile(document, 'content'),
      { wrapper },
    );
    await waitFor(() => expect(result.current.uri).toBeDefined());
    return { uri: result.current.uri, close: unmountAsync };
  }

  const { listPaths, getUri } = services.fileStore;
  return { showDocument, listStoredUris: () => listPaths().map(getUri) };
}

it("keeps the user's own document after it is closed", async () => {
  const { showDocument, listStoredUris } = await setUpSession(buildUser());
  const view = await showDocument();
  await view.close();
  expect(listStoredUris()).toEqual([view.uri]);
});

it("removes another user's document when it is closed", async () => {
  const { showDocument, listStoredUris } = await setUpSession(buildAdmin());
  const view = await showDocument();
  await view.close();
  expect(listStoredUris()).toEqual([]);
});

it("keeps another user's document for a component that still shows it", async () => {
  const { showDocument, listStoredUris } = await setUpSession(buildAdmin());
  const remainingView = await showDocument();
  await (await showDocument()).close();
  expect(listStoredUris()).toEqual([remainingView.uri]);
});
