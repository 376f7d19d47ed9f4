import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Profiler, type ProfilerOnRenderCallback } from 'react';
import { View } from 'react-native';
import type { RootStackParamList } from '../src/navigation/types';
import { addDocument } from '../src/redux/draft/document-thunks';
import {
  blankDraft,
  getDraftSteps,
  toAddressValues,
  type Draft,
  type DraftDocument,
} from '../src/redux/draft/draft';
import { draftReplaced } from '../src/redux/draft/draft-slice';
import { toRequestContent } from '../src/redux/draft/submit-thunk';
import type { AppStore } from '../src/redux/store';
import { NewRequestNavigator } from '../src/screens/new-request/NewRequestNavigator';
import type {
  Document,
  Institution,
  Request,
  RequestDetail,
} from '../src/types/api';
import { toCalendarDate } from '../src/utils/calendar-date';
import { getAddressFormat } from './address-formats';
import type { ApiStub } from './api-stub';
import {
  buildDocument,
  buildInstitution,
  buildPage,
  buildRequest,
  buildUser,
  currentAddress,
  newAddress,
} from './factories';
import { createFakeServices, type FakeServicesOptions } from './fakes';
import { createProviders } from './render';

export const draftId = '00000000-0000-4000-8000-0000000000d1';
export const uploadRoute = `POST /requests/${draftId}/documents`;
export const harbourBank = buildInstitution({
  resolvedReferenceLabel: 'Account number',
});

/** Returns a document that the server has, without a local file. */
export function buildDraftDocument(
  overrides: Partial<Document> = {},
): DraftDocument {
  const uploaded = buildDocument({
    requestId: draftId,
    uploadedAt: new Date().toISOString(),
    ...overrides,
  });
  const { id: key, fileName, mimeType, sizeBytes } = uploaded;
  return { key, fileName, mimeType, sizeBytes, relativePath: null, uploaded };
}

/** Returns a draft that can be submitted. */
export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    ...blankDraft,
    id: draftId,
    isEdited: true,
    isHouseholdSet: true,
    currentAddress: toAddressValues(currentAddress),
    newAddress: toAddressValues(newAddress),
    effectiveDate: toCalendarDate(addDays(new Date(), 22)),
    institutions: [harbourBank],
    documents: [buildDraftDocument()],
    ...overrides,
  };
}

/** Returns the request that the server makes of `draft`. */
export function buildSubmittedRequest(draft: Draft): RequestDetail {
  return buildRequest({
    id: draft.id,
    ...toRequestContent(draft),
    userMessage: draft.userMessage || null,
  });
}

/** Opens a session whose store holds `draft`. */
export async function createDraftStore(
  api: ApiStub,
  draft: Draft,
  options: FakeServicesOptions = {},
) {
  const services = createFakeServices({ apiUrl: api.url, ...options });
  const providers = await createProviders({ services });
  providers.store.dispatch(draftReplaced(draft));

  async function addFile(
    file?: Parameters<typeof services.queuePickedFile>[0],
    replacedKey?: string,
  ) {
    services.queuePickedFile(file);
    const result = await services.pickers.pickDocument();
    if (result.status === 'picked') {
      await providers.store.dispatch(
        addDocument(buildUser().id, result.file, replacedKey),
      );
    }
  }

  const getDraft = () => providers.store.getState().draft;
  return { ...providers, addFile, getDraft };
}

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The store notifies components of a result one frame later, and they may then start more queries. */
export async function waitForQueries(store: AppStore) {
  const hasPendingQuery = () =>
    Object.values(store.getState().api.queries).some(
      query => query?.status === 'pending',
    );
  let wasPending;
  do {
    wasPending = hasPendingQuery();
    // Not `act`: a frame's own `act` can end that scope early, and a download would then finish outside it.
    await waitFor(() => new Promise(requestAnimationFrame));
  } while (wasPending || hasPendingQuery());
}

interface FormOptions extends FakeServicesOptions {
  institutions?: Institution[];
  lastApprovedRequest?: Request;
  /** Newest first. */
  requests?: Request[];
  onRender?: ProfilerOnRenderCallback;
}

/** Renders the form at the step of `draft`, and waits until its lists have loaded. */
export async function renderForm(
  api: ApiStub,
  draft: Draft,
  {
    institutions = [harbourBank],
    lastApprovedRequest,
    requests = [],
    onRender = () => {},
    ...options
  }: FormOptions = {},
) {
  const formats = ['DE', 'GB', 'IE', 'JP', 'QA', 'US'].map(getAddressFormat);
  api.setResponse('GET /address-formats', { body: buildPage(formats) });
  api.setResponse('GET /institutions', { body: buildPage(institutions) });
  api.setResponse('GET /requests', { body: buildPage(requests) });
  api.setResponse('GET /me/last-approved-request', {
    body: { request: lastApprovedRequest },
  });
  const context = await createDraftStore(api, draft, options);
  const steps = getDraftSteps(draft);
  const routes = steps
    .slice(0, steps.indexOf(draft.step) + 1)
    .map(name => ({ name }));

  await renderAsync(
    <Profiler id="form" onRender={onRender}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="NewRequest"
          component={NewRequestNavigator}
          initialParams={{ state: { routes } }}
        />
        <Stack.Screen name="RequestDetail" component={RequestDetailStub} />
      </Stack.Navigator>
    </Profiler>,
    { wrapper: context.wrapper },
  );
  await waitForQueries(context.store);
  return context;
}

function RequestDetailStub() {
  return <View />;
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}
