import { captureScene, expect, test } from '../harness';
import { FormDriver } from '../harness/form-driver';
import { getVisibleText } from '../harness/requests';
import { getButton, openInstitutionsTab } from '../harness/review';
import {
  createFourInstitutions,
  failResponses,
  stallResponses,
} from './request-fixtures';

test('Institutions without fresh content', async ({ api, openApp }) => {
  await createFourInstitutions(api);
  const app = await openApp(await api.createAdmin());
  const { page } = app;
  await openInstitutionsTab(page);
  await expect(getButton(page, /^City Water/)).toBeVisible();
  await app.setDeviceState({ isOnline: false });
  await captureScene(page, 'admin-institutions-offline');
  await app.setDeviceState({ isOnline: true });

  const searchField = page.getByRole('searchbox', { name: /institutions/ });
  await searchField.fill('lighthouse');
  await expect(getVisibleText(page, 'No matching institutions')).toBeVisible();
  await captureScene(page, 'admin-institutions-no-match');

  await stallResponses(page, /\?.*harbour/);
  await searchField.fill('harbour');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScene(page, 'admin-institutions-loading');

  await failResponses(page, /\?.*city/);
  await searchField.fill('city');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScene(page, 'admin-institutions-error');
});

for (const [state, interceptResponses] of Object.entries({
  loading: stallResponses,
  error: failResponses,
})) {
  test(`Institutions step: ${state}`, async ({ api, openApp }) => {
    const form = new FormDriver(await openApp(await api.createUser()));
    await interceptResponses(form.page, /\/institutions(\?|$)/);
    await form.advanceToInstitutions();
    await expect(
      state === 'error'
        ? form.getButton('Try again')
        : form.page.getByRole('progressbar', { name: 'Loading' }),
    ).toBeVisible();
    await captureScene(form.page, `form-institutions-${state}`);
  });
}
