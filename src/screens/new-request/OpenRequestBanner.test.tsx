import { act, screen } from '@testing-library/react-native';
import { setUpApiStub } from '../../../test/api-stub';
import { buildDraft, renderForm } from '../../../test/drafts';
import { buildPage, buildRequest } from '../../../test/factories';
import { baseApi } from '../../redux/api';

const api = setUpApiStub();

test('mentions an open request on the first step', async () => {
  const { store } = await renderForm(api, buildDraft());
  api.setResponse('GET /requests', {
    body: buildPage([buildRequest({ status: 'pending' })]),
  });
  await act(async () => {
    store.dispatch(baseApi.util.invalidateTags(['RequestList']));
  });
  expect(
    await screen.findByText(/Another request is being processed/),
  ).toBeVisible();
});
