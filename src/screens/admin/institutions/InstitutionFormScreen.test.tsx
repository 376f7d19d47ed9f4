import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildAdmin,
  buildInstitution,
  buildPage,
} from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes';
import { renderWithProviders } from '../../../../test/render';
import { baseApi } from '../../../redux/api';
import { InstitutionFormScreen } from './InstitutionFormScreen';

const api = setUpApiStub();
const Stack = createNativeStackNavigator();
const bank = {
  ...buildInstitution({ name: 'Harbour Bank', category: 'bank' }),
  email: 'post@harbour.example',
};
const bankPath = `/admin/institutions/${bank.id}`;
const responseLostText = /can’t tell yet whether this went through/;

async function openForm(institutionId?: string) {
  api.setResponse(`GET ${bankPath}`, { body: bank });
  api.setResponse(`GET ${bankPath}/misdirected-notices`, {
    body: { noticeCount: 0, recipients: [] },
  });
  const providers = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
      <Stack.Screen name="InstitutionForm" component={InstitutionFormScreen} />
      <Stack.Screen name="Overview">{() => null}</Stack.Screen>
    </Stack.Navigator>,
    { user: buildAdmin(), services: createFakeServices({ apiUrl: api.url }) },
  );
  await act(async () =>
    providers.navigation.navigate('InstitutionForm', { institutionId }),
  );
  await screen.findByLabelText('Name');
  return providers;
}

const pressButton = name =>
  act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1)),
  );
const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
/** Waits until `route` has been called `callCount` times, and the screen has rendered the results. */
async function waitForFetches(store, route, callCount) {
  await waitFor(() => expect(api.listCalls(route)).toHaveLength(callCount));
  await act(async () => {
    await Promise.all(store.dispatch(baseApi.util.getRunningQueriesThunk()));
    // The store notifies its subscribers on the next frame.
    await new Promise(requestAnimationFrame);
  });
}

describe('save that ends under another screen', () => {
  async function saveAndOpenOverview() {
    const { navigation } = await openForm(bank.id);
    api.setResponse(`PATCH ${bankPath}`, () => {
      act(() => navigation.navigate('Overview'));
      return { body: bank };
    });
    await typeText('Search keywords', 'savings');
    await pressButton('Save');
    await screen.findByText(/Harbour Bank.*saved/);
    return navigation;
  }

  test('leaves that screen open', async () => {
    const navigation = await saveAndOpenOverview();
    expect(navigation.getCurrentRoute()?.name).toBe('Overview');
  });

  test('closes the form once it is focused again', async () => {
    const navigation = await saveAndOpenOverview();
    await act(async () => navigation.goBack());
    expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
  });
});

test('sends typed keywords as a list without blanks or repeats', async () => {
  await openForm(bank.id);
  api.setResponse(`PATCH ${bankPath}`, { body: bank });
  await typeText('Search keywords', ' savings,, Savings; credit  card ,');
  await pressButton('Save');
  expect(await screen.findByText(/Harbour Bank.*saved/)).toBeVisible();
  expect(api.listCalls(`PATCH ${bankPath}`)[0].body).toEqual({
    keywords: ['savings', 'credit card'],
  });
});

test.each([
  ['a,b,c,d,e,f,g,h,i,j,k', /10 keywords or fewer/],
  ['a'.repeat(41), /each keyword to 40 characters/],
])('rejects the keywords "%s" without a call', async (text, expectedError) => {
  await openForm(bank.id);
  await typeText('Search keywords', text);
  await pressButton('Save');
  expect(await screen.findByText(expectedError)).toBeVisible();
  expect(api.listCalls(`PATCH ${bankPath}`)).toEqual([]);
});

test('shows success when an addition whose response was lost has been stored', async () => {
  api.setResponse('POST /admin/institutions', { isLost: true });
  api.setResponse('GET /admin/institutions', { body: buildPage([bank]) });
  const { navigation } = await openForm();
  await typeText('Name', bank.name);
  await typeText('Notification email', 'Post@Harbour.example');
  await act(async () => fireEvent.press(screen.getByLabelText('Bank')));

  await pressButton('Save');

  expect(await screen.findByText(/Harbour Bank.*saved/)).toBeVisible();
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
});

test('shows success when an edit whose response was lost has been stored', async () => {
  await openForm(bank.id);
  api.setResponse(`PATCH ${bankPath}`, { isLost: true });
  api.setResponse(`GET ${bankPath}`, {
    body: { ...bank, name: 'Harbour Trust' },
  });
  await typeText('Name', 'Harbour Trust');

  await pressButton('Save');

  expect(await screen.findByText(/Harbour Trust.*saved/)).toBeVisible();
});

test('shows success when a deactivation whose response was lost has been stored', async () => {
  await openForm(bank.id);
  api.setResponse(`PATCH ${bankPath}`, { isLost: true });
  api.setResponse(`GET ${bankPath}`, { body: { ...bank, active: false } });

  await pressButton('Deactivate');
  await pressButton('Deactivate');

  expect(await screen.findByText(/Harbour Bank.*deactivated/)).toBeVisible();
});

test('does not confirm a lost addition from a deactivated institution of the same name', async () => {
  api.setResponse('POST /admin/institutions', { isLost: true });
  api.setResponse('GET /admin/institutions', {
    body: buildPage([{ ...bank, active: false }]),
  });
  const { store } = await openForm();
  await typeText('Name', bank.name);
  await typeText('Notification email', bank.email);
  await act(async () => fireEvent.press(screen.getByLabelText('Bank')));

  await pressButton('Save');
  await waitForFetches(store, 'GET /admin/institutions', 1);

  expect(screen.queryByText(/Harbour Bank.*saved/)).toBeNull();
});

describe('after a lost edit that no fetch can confirm', () => {
  async function loseEdit() {
    const providers = await openForm(bank.id);
    api.setResponse(`PATCH ${bankPath}`, { isLost: true });
    api.setResponse(`GET ${bankPath}`, { isLost: true });
    await typeText('Name', 'Harbour Trust');
    await pressButton('Save');
    await screen.findByText(responseLostText);
    await waitForFetches(providers.store, `GET ${bankPath}`, 2);
    return providers;
  }

  async function saveOriginalName() {
    await typeText('Name', bank.name);
    await pressButton('Save');
    await waitFor(() =>
      expect(api.listCalls(`PATCH ${bankPath}`)).toHaveLength(2),
    );
  }

  test('sends a field that was changed back', async () => {
    await loseEdit();

    await saveOriginalName();

    expect(api.listCalls(`PATCH ${bankPath}`)[1].body).toEqual({
      name: bank.name,
    });
  });

  test('does not confirm a second lost edit from the cache', async () => {
    await loseEdit();

    await saveOriginalName();

    expect(await screen.findByText(responseLostText)).toBeVisible();
    expect(screen.queryByText(/Harbour Bank.*saved/)).toBeNull();
  });

  test('keeps text typed since, when a fetch shows the edit', async () => {
    const { store } = await loseEdit();
    await typeText('Reference label', 'Sort code');
    api.setResponse(`GET ${bankPath}`, {
      body: { ...bank, name: 'Harbour Trust' },
    });

    await act(async () =>
      store.dispatch(baseApi.util.invalidateTags(['Institutions'])),
    );
    await waitForFetches(store, `GET ${bankPath}`, 3);

    expect(screen.getByLabelText('Reference label')).toHaveDisplayValue(
      'Sort code',
    );
  });

  test('does not say on leaving that nothing was saved', async () => {
    await loseEdit();

    await pressButton('Back');

    expect(screen.getByText(/may already have gone through/)).toBeVisible();
  });
});

test('locks the fields while saving', async () => {
  await openForm(bank.id);
  api.setResponse(`PATCH ${bankPath}`, () => new Promise(() => {}));
  await typeText('Name', 'Harbour Trust');

  await pressButton('Save');

  expect(screen.getByLabelText('Name')).toHaveProp('readOnly', true);
});

describe('after another admin changes the email address', () => {
  async function editNameDuringChange() {
    const { store } = await openForm(bank.id);
    await typeText('Name', 'Harbour Trust');
    api.setResponse(`GET ${bankPath}`, {
      body: { ...bank, email: 'new@harbour.example' },
    });
    await act(async () =>
      store.dispatch(baseApi.util.invalidateTags(['Institutions'])),
    );
    await screen.findByDisplayValue('new@harbour.example');
  }

  test('shows that address and keeps the typed name', async () => {
    await editNameDuringChange();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbour Trust');
  });

  test('sends only the typed name', async () => {
    await editNameDuringChange();

    await pressButton('Save');

    await waitFor(() =>
      expect(api.listCalls(`PATCH ${bankPath}`)[0].body).toEqual({
        name: 'Harbour Trust',
      }),
    );
  });
});
