import type { Page } from '@playwright/test';
import type { InstitutionPage } from '../../src/types/api';
import { expect, test, type AppDriver, type TestFile } from '../harness';
import { getVisibleText } from '../harness/requests';
import {
  createCsvFile,
  createSentNotice,
  getButton,
  getDialogButton,
  openInstitutionsTab,
} from '../harness/review';

const getBankRow = (page: Page) => getButton(page, /^Harbour Bank,/);

async function addInstitution(page: Page, name: string) {
  await openInstitutionsTab(page);
  await getButton(page, 'Add institution').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('radio', { name: 'Bank' }).click();
  await page.getByLabel('Notification email').fill(' Post@Harbour.example ');
  await page.getByLabel('Reference label').fill('Account number');
  await getButton(page, 'Save').click();
}

async function previewImport(app: AppDriver, file: TestFile) {
  await openInstitutionsTab(app.page);
  await getButton(app.page, 'Import').click();
  await getButton(app.page, 'Choose a file').click();
  await app.chooseFile(file);
}

test('added institution is listed and offered to requesters', async ({
  api,
  openApp,
}) => {
  const { page } = await openApp(await api.createAdmin());
  await addInstitution(page, 'Harbour Bank');

  await expect(getBankRow(page)).toContainText('post@harbour.example');
  const { items } = await api.sendRequest<InstitutionPage>(
    await api.createUser(),
    'GET',
    '/institutions',
  );
  expect(items).toMatchObject([
    {
      name: 'Harbour Bank',
      category: 'bank',
      referenceLabel: 'Account number',
    },
  ]);
});

test('duplicate name is refused beside its field', async ({ api, openApp }) => {
  await api.createInstitution();
  const { page } = await openApp(await api.createAdmin());
  await addInstitution(page, 'harbour bank');

  await expect(page.getByRole('alert')).toContainText(
    'An institution already has this name',
  );
  await expect(page.getByLabel('Reference label')).toHaveValue(
    'Account number',
  );
});

test('leaving an edited form asks first', async ({ api, openApp }) => {
  await api.createInstitution();
  const { page } = await openApp(await api.createAdmin());
  await openInstitutionsTab(page);
  await getBankRow(page).click();
  await page.getByLabel('Reference label').fill('Sort code');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Reference label')).toHaveValue('Sort code');
});

test('search narrows the list', async ({ api, openApp }) => {
  await api.createInstitution();
  await api.createInstitution({ name: 'Crédit du Nord' });
  const { page } = await openApp(await api.createAdmin());
  await openInstitutionsTab(page);
  await expect(getBankRow(page)).toBeVisible();
  await page.getByLabel('Search institutions').fill('credit');

  await expect(getBankRow(page)).toBeHidden();
  await expect(getButton(page, /^Crédit du Nord,/)).toBeVisible();
});

test('requesters are offered an institution only while it is active', async ({
  api,
  openApp,
}) => {
  await api.createInstitution();
  const requester = await api.createUser();
  const listOffered = async () =>
    (await api.sendRequest<InstitutionPage>(requester, 'GET', '/institutions'))
      .items;
  const { page } = await openApp(await api.createAdmin());
  await openInstitutionsTab(page);
  await getBankRow(page).click();

  await getButton(page, 'Deactivate').click();
  await getDialogButton(page, 'Deactivate').click();
  await expect.poll(listOffered).toHaveLength(0);
  await getButton(page, 'Reactivate').click();
  await expect.poll(listOffered).toHaveLength(1);
});

test('correcting the email address offers to revoke and resend its notices', async ({
  api,
  server,
  openApp,
}) => {
  const { email } = await createSentNotice(api);
  const earlierUrl = await server.waitForNoticeUrl(email);
  const { page } = await openApp(await api.createAdmin());
  await openInstitutionsTab(page);
  await getBankRow(page).click();
  await page.getByLabel('Notification email').fill('moves@harbour.example');
  await getButton(page, 'Save').click();
  await getButton(page, 'Revoke and resend').click();

  await expect(getBankRow(page)).toContainText('moves@harbour.example');
  await server.waitForEmail('moves@harbour.example');
  expect((await fetch(earlierUrl)).ok).toBe(false);
});

test('import changes nothing until its preview is confirmed @main', async ({
  api,
  openApp,
}) => {
  const admin = await api.createAdmin();
  const listSaved = async () =>
    (await api.sendRequest<InstitutionPage>(admin, 'GET', '/institutions'))
      .items;
  const app = await openApp(admin);
  await previewImport(
    app,
    createCsvFile([
      'Harbour Bank,Bank,post@harbour.example',
      'City Water,utility,moves@water.example',
    ]),
  );

  await expect(getVisibleText(app.page, 'moves@water.example')).toBeVisible();
  expect(await listSaved()).toHaveLength(0);
  await getButton(app.page, 'Import 2 changes').click();
  await getButton(app.page, 'Done').click();
  await expect(getBankRow(app.page)).toBeVisible();
  expect(await listSaved()).toHaveLength(2);
});

test('import with an invalid row names the row and the cause', async ({
  api,
  openApp,
}) => {
  const app = await openApp(await api.createAdmin());
  await previewImport(
    app,
    createCsvFile([
      'Harbour Bank,bank,post@harbour.example',
      'City Water,water,moves@water.example',
    ]),
  );

  await expect(getVisibleText(app.page, 'Row 3 · category')).toBeVisible();
  await expect(
    getVisibleText(app.page, /^Use one of: bank, insurer/),
  ).toBeVisible();
  await expect(getButton(app.page, /^Import \d/)).toBeHidden();
});

test('import in an unreadable encoding is refused with advice', async ({
  api,
  openApp,
}) => {
  const app = await openApp(await api.createAdmin());
  const file = createCsvFile(['Crédit du Nord,bank,post@nord.example']);
  await previewImport(app, {
    ...file,
    buffer: Buffer.from(file.buffer.toString(), 'latin1'),
  });

  await expect(app.page.getByRole('alert')).toContainText('CSV UTF-8');
});

test('import that corrects an email address offers to revoke and resend its notices', async ({
  api,
  server,
  openApp,
}) => {
  await createSentNotice(api);
  const app = await openApp(await api.createAdmin());
  await previewImport(
    app,
    createCsvFile(['Harbour Bank,bank,moves@harbour.example']),
  );
  await getButton(app.page, 'Import 1 change').click();
  await getButton(
    app.page,
    /^1 notice went to an earlier email address/,
  ).click();
  await getButton(app.page, 'Revoke and resend').click();

  expect((await server.waitForEmail('moves@harbour.example')).text).toContain(
    'Maya Okafor',
  );
});
