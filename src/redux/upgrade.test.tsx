import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { setUpApiStub } from '../../test/api-stub';
import { buildDraft } from '../../test/drafts';
import { buildDocument, buildRequest, buildUser } from '../../test/factories';
import { createFakeServices, type FakeServicesOptions } from '../../test/fakes';
import { createProviders, renderWithProviders } from '../../test/render';
import phone from '../../testdata/format-1/phone.json';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NewRequestNavigator } from '../screens/new-request/NewRequestNavigator';
import { RequestDetailScreen } from '../screens/request-detail/RequestDetailScreen';
import { accountApi } from './api';
import { householdPrefilled } from './draft/draft-slice';
import { createMember } from './draft/household';
import { submitDraft } from './draft/submit-thunk';

const draftId = '39f737ec-fdef-4122-9f90-1c0b0095ca52';
const uploadedDocumentId = 'b72fea69-1655-48cc-9649-c59260253e68';
const approvedRequestId = '1932886e-bcdd-4cbc-9204-d76d821fa6c8';
const creditDuPortId = '52e91524-a254-4a9b-bc1d-ab7d8fef3d12';
const harbourBankId = 'f7a9a5fb-9767-4ddb-b729-2bca1ee91037';

const api = setUpApiStub();
const Stack = createNativeStackNavigator();

/** Returns the provider options of a phone that holds the data of format version 1. */
async function restorePhone(options: FakeServicesOptions = {}) {
  const services = createFakeServices({ apiUrl: api.url, ...options });
  const { secureStorage, keyValueStorage, fileStore } = services;
  const stores = [
    [secureStorage, phone.secureStorage],
    [await keyValueStorage.openDeviceStore(), phone.deviceStore],
    [await keyValueStorage.openUserStore(phone.userId), phone.userStore],
  ] as const;
  for (const [store, entries] of stores) {
    for (const [key, value] of Object.entries(entries)) {
      await store.setItem(key, value);
    }
  }
  for (const path of phone.filePaths) {
    await fileStore.writeFile(path, new Blob(['content']));
  }
  // Without a user, the providers restore the stored session.
  return { services, user: null };
}

async function renderOffline(Screen: ComponentType, params?: object) {
  await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Restored" initialParams={params} component={Screen} />
    </Stack.Navigator>,
    await restorePhone({ isOnline: false }),
  );
}

async function expectTexts(...patterns: RegExp[]) {
  for (const pattern of patterns) {
    expect((await screen.findAllByText(pattern))[0]).toBeVisible();
  }
}

describe('upgrade from format version 1', () => {
  test('keeps the user signed in', async () => {
    const { store } = await createProviders(await restorePhone());
    await store.dispatch(accountApi.endpoints.getUser.initiate());
    const { token } = JSON.parse(phone.secureStorage.session);
    expect(api.listCalls('GET /me')).toMatchObject([
      { authorization: `Bearer ${token}` },
    ]);
  });

  test('keeps the settings', async () => {
    const { store } = await createProviders(await restorePhone());
    expect(store.getState().settings).toMatchObject({
      themePreference: 'dark',
      languagePreference: 'en',
      pushPermission: 'denied',
      isPushTipDismissed: true,
    });
  });

  test('shows the cached requests and the draft on Home', async () => {
    await renderOffline(HomeScreen);
    await expectTexts(/48 Alder Grove/, /7 Quay Street/, /Step 5 of 5/);
  });

  test('shows a cached request with its notices', async () => {
    // The stub's default, 404, would remove the cached request.
    api.setResponse(`GET /requests/${approvedRequestId}`, { isLost: true });
    await renderOffline(RequestDetailScreen as ComponentType, {
      requestId: approvedRequestId,
    });
    await expectTexts(/RA-9ZVB-WGG3/, /かき銀行/, /Please call your branch/);
  });

  test('shows the draft with the cached address formats', async () => {
    await renderOffline(NewRequestNavigator, {
      state: { routes: [{ name: 'Review' }] },
    });
    await expectTexts(/Müllerstraße 5/, /13353 Berlin/, /Germany/);
  });

  test('lists the cached institutions', async () => {
    await renderOffline(NewRequestNavigator, {
      state: { routes: [{ name: 'ChooseInstitutions' }] },
    });
    await expectTexts(/City Water/);
  });

  test('keeps the draft a permanent move of the requester alone', async () => {
    const { store } = await createProviders(await restorePhone());
    store.dispatch(householdPrefilled([createMember('Dev Okafor')]));
    expect(store.getState().draft).toMatchObject({
      id: draftId,
      endDate: '',
      householdMembers: [],
      householdOnlyInstitutionIds: [],
      unlistedInstitutionNames: [],
    });
  });

  test('submits the whole draft, with the file that was not yet uploaded', async () => {
    const secondDocument = buildDocument({ requestId: draftId });
    api.setResponse(`POST /requests/${draftId}/documents`, {
      body: secondDocument,
    });
    api.setResponse('POST /requests', { body: buildRequest({ id: draftId }) });
    const { store } = await createProviders(await restorePhone());

    await store.dispatch(submitDraft());

    expect(api.listCalls('POST /requests')[0].body).toMatchObject({
      id: draftId,
      currentAddress: { line1: '48 Alder Grove', line2: 'Flat 2' },
      newAddress: { line1: 'Müllerstraße 5', country: 'DE' },
      effectiveDate: '2027-02-01',
      institutionIds: [creditDuPortId, harbourBankId],
      customerReferences: { [harbourBankId]: '40-1188-27' },
      documentIds: [uploadedDocumentId, secondDocument.id],
      userMessage: 'The lease starts in February.',
    });
  });
});

describe('upgrade from format version 2', () => {
  async function restoreDraft(draft: object) {
    const services = createFakeServices();
    const fields = { ...draft, _persist: { version: 2, rehydrated: true } };
    const entries = Object.entries(fields).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);
    const userStore = await services.keyValueStorage.openUserStore(
      buildUser().id,
    );
    userStore.setItem(
      'persist:draft',
      JSON.stringify(Object.fromEntries(entries)),
    );
    const { store } = await createProviders({ services });
    return store.getState().draft;
  }

  test('opens the whole draft, with its file errors', async () => {
    const draft = buildDraft({
      fileErrors: [
        {
          key: 'scan',
          code: 'file_damaged',
          fileName: 'scan.pdf',
          sizeBytes: 9,
          isRetake: false,
        },
      ],
    });
    const { fileErrors, ...otherFields } = draft;

    expect(
      await restoreDraft({ ...otherFields, refusals: fileErrors }),
    ).toEqual({
      ...draft,
      _persist: { version: 3, rehydrated: true },
    });
  });
});
