import { doubleTap, expect, test } from '../harness';
import { getVisibleText } from '../harness/requests';
import { getButton } from '../harness/review';

test('shows the figures of each period, and opens a silent institution @main', async ({
  api,
  server,
  openApp,
}) => {
  const bank = await api.createInstitution();
  const water = await api.createInstitution({ name: 'City Water' });
  await server.runInPast(12 * 24, async () => {
    for (const fullName of ['Ana Cole', 'Rui Matos', 'Lena Ortiz']) {
      const request = await api.submitRequest(
        await api.createUser({ fullName }),
        { institutions: [bank, water] },
      );
      await api.waitForDelivery(await api.approveRequest(request));
      await api.respondToNotice(bank, 'updated');
    }
  });
  await api.rejectRequest(
    await api.submitRequest(await api.createUser(), { institutions: [bank] }),
  );
  const { page } = await openApp(await api.createAdmin());

  await getButton(page, 'Overview').click();
  await expect(page.getByLabel('Approved: 75%, 3 of 4')).toBeVisible();
  await expect(page.getByLabel('Confirmed: 50%, 3 of 6')).toBeVisible();
  await expect(getVisibleText(page, '4 in all')).toBeVisible();
  await expect(getVisibleText(page, 'More info 1')).toBeVisible();

  await getButton(page, 'City Water, 0 of 3 answered, 0%').click();
  await expect(page.getByLabel('Notification email')).toHaveValue(water.email);
  await getButton(page, 'Back').click();

  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(getVisibleText(page, '1 in all')).toBeVisible();
  await expect(page.getByLabel('Confirmed: No data yet')).toBeVisible();
});

test('removes an unlisted name once it is added', async ({ api, openApp }) => {
  await api.approveRequest(
    await api.submitRequest(await api.createUser(), {
      unlistedInstitutionNames: ['Alder Gym', 'Oak Dental'],
    }),
  );
  const { page } = await openApp(await api.createAdmin());
  await getButton(page, 'Overview').click();

  await getButton(page, 'Add Alder Gym').click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByLabel('Notification email').fill('desk@aldergym.example');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Add Oak Dental')).toBeVisible();
  await expect(getButton(page, 'Add Alder Gym')).toBeHidden();
});

test('shares one CSV file after a double tap', async ({ api, openApp }) => {
  await api.submitRequest(await api.createUser());
  const app = await openApp(await api.createAdmin());
  await getButton(app.page, 'Overview').click();

  await doubleTap(getButton(app.page, 'Share as CSV'));

  await expect
    .poll(() => app.getDeviceState())
    .toMatchObject({
      sharedContents: [{ name: 'readdress-overview-30-days.csv' }],
    });
  const [sharedFile] = (await app.getDeviceState()).sharedContents;
  const content = await app.page.evaluate(
    async uri => (await fetch(uri)).text(),
    'uri' in sharedFile ? sharedFile.uri : '',
  );
  expect(content).toContain('submittedCount,,1');
});

test('loads the figures when the connection returns', async ({
  api,
  openApp,
}) => {
  await api.submitRequest(await api.createUser());
  const app = await openApp(await api.createAdmin());
  await app.setDeviceState({ isOnline: false });
  await getButton(app.page, 'Overview').click();
  await expect(getButton(app.page, 'Try again')).toBeVisible();

  await app.setDeviceState({ isOnline: true });

  await expect(getVisibleText(app.page, '1 in all')).toBeVisible();
});
