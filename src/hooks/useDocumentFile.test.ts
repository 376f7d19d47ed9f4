import { renderHookAsync, waitFor } from '@testing-library/react-native';
import { buildAdmin, buildDocument, buildUser } from '../../test/factories';
import { createProviders } from '../../test/render';
import type { DocumentVariant } from '../services/api/document-download';
import type { User } from '../types/api';
import { useDocumentFile } from './useDocumentFile';

const document = buildDocument();

async function setUpSession(user: User) {
  const { wrapper, services } = await createProviders({ user });

  async function showDocument(variant: DocumentVariant = 'content') {
    const { result, unmountAsync } = await renderHookAsync(
      () => useDocumentFile(document, variant),
      { wrapper },
    );
    await waitFor(() => expect(result.current.uri).toBeDefined());
    return { uri: result.current.uri, close: unmountAsync };
  }

  const { listPaths, getUri } = services.fileStore;
  return { showDocument, listStoredUris: () => listPaths().map(getUri) };
}

test("keeps the user's own document after it is closed", async () => {
  const { showDocument, listStoredUris } = await setUpSession(buildUser());
  const view = await showDocument();
  await view.close();
  expect(listStoredUris()).toEqual([view.uri]);
});

test.each(['content', 'pages/2'] as const)(
  "removes another user's %s when it is closed",
  async variant => {
    const { showDocument, listStoredUris } = await setUpSession(buildAdmin());
    const view = await showDocument(variant);
    await view.close();
    expect(listStoredUris()).toEqual([]);
  },
);

test("keeps another user's document for a component that still shows it", async () => {
  const { showDocument, listStoredUris } = await setUpSession(buildAdmin());
  const remainingView = await showDocument();
  await (await showDocument()).close();
  expect(listStoredUris()).toEqual([remainingView.uri]);
});
