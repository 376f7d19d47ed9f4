import { act, renderHookAsync, waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import { buildAdmin } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes';
import { createProviders } from '../../../../test/render';
import { useInstitutionImport } from './useInstitutionImport';

const api = setUpApiStub();

test('refuses a file over 2 MB without uploading it', async () => {
  const services = createFakeServices({ apiUrl: api.url });
  services.queuePickedFile({
    name: 'institutions.csv',
    sizeBytes: 2 * 1024 * 1024 + 1,
  });
  const { wrapper } = await createProviders({ services, user: buildAdmin() });
  const { result } = await renderHookAsync(useInstitutionImport, { wrapper });

  await act(() => result.current.chooseFile());

  await waitFor(() =>
    expect(result.current.preview.error).toEqual({ code: 'import_too_large' }),
  );
  expect(api.listCalls('POST /admin/institutions/import')).toEqual([]);
});
