import { captureScene, expect, test, type TestFile } from '../harness';
import { getVisibleText } from '../harness/requests';
import {
  createCsvFile,
  createSentNotice,
  getButton,
  getDialogButton,
  openInstitutionsTab,
} from '../harness/review';
import { createFourInstitutions, displayVariants } from './request-fixtures';

test('Institutions and the empty form', async ({ api, openApp }) => {
  const { page } = await openApp(await api.createAdmin());
  await openInstitutionsTab(page);
  await expect(getVisibleText(page, 'No institutions yet')).toBeVisible();
  await captureScene(page, 'admin-institutions-empty');

  await createFourInstitutions(api);
  await api.createInstitution({
    name: 'Old Mill School',
    category: 'school',
    active: false,
  });
  await expect(getButton(page, /^Old Mill School/)).toBeVisible();
  await captureScene(page, 'admin-institutions');

  await getButton(page, 'Add institution').click();
  await page.getByLabel('Notification email').fill('records@');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await captureScene(page, 'admin-institution-errors');

  await getButton(page, 'Back').click();
  await captureScene(page, 'admin-institution-discard');
});

test('Editing an institution', async ({ api, openApp }) => {
  await createSentNotice(api);
  const { page } = await openApp(await api.createAdmin());
  await openInstitutionsTab(page);
  await getButton(page, /^Harbour Bank/).click();
  await expect(getButton(page, 'Deactivate')).toBeVisible();
  await captureScene(page, 'admin-institution-edit');

  await getButton(page, 'Deactivate').click();
  await captureScene(page, 'admin-institution-deactivate');

  await getDialogButton(page, 'Deactivate').click();
  await expect(getButton(page, 'Reactivate')).toBeVisible();
  await captureScene(page, 'admin-institution-deactivated');

  await page.getByLabel('Notification email').fill('moves@harbour.example');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Revoke and resend')).toBeVisible();
  await captureScene(page, 'admin-institution-revoke');
});

test('Importing institutions', async ({ api, openApp }) => {
  await createSentNotice(api);
  const app = await openApp(await api.createAdmin());
  const { page } = app;
  async function previewFile(file: TestFile, expectedText: RegExp) {
    await getButton(page, /^Choose (a|another) file$/).click();
    await app.chooseFile(file);
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  }
  await openInstitutionsTab(page);
  await getButton(page, 'Import').click();
  await captureScene(page, 'admin-import');

  await previewFile(createCsvFile(['City Water'], 'company'), /needs columns/);
  await captureScene(page, 'admin-import-refused');

  await previewFile(
    createCsvFile([
      'City Water,water,moves@water.example',
      'Oak School,school,office at oak',
      ',bank,post@bank.example',
    ]),
    /^Row 2/,
  );
  await captureScene(page, 'admin-import-row-errors');

  await previewFile(
    createCsvFile(['Harbour Bank,bank,records@harbourbank.example']),
    /^Already up to date$/,
  );
  await captureScene(page, 'admin-import-unchanged');

  await previewFile(
    createCsvFile([
      'City Water,utility,moves@water.example',
      'Harbour Bank,bank,moves@harbour.example',
      'Oak School,school,office@oak.example',
    ]),
    /^Oak School$/,
  );
  await captureScene(page, 'admin-import-preview');

  await getButton(page, 'Import 3 changes').click();
  await expect(getButton(page, /^1 notice went/)).toBeVisible();
  await captureScene(page, 'admin-import-done');
});

for (const [variant, options] of Object.entries(displayVariants)) {
  test(`Institutions: ${variant}`, async ({ api, openApp }) => {
    await createFourInstitutions(api);
    await api.createInstitution({
      name: 'Aberystwyth and Cardiganshire Mutual Building Society',
      active: false,
    });
    const { page } = await openApp(await api.createAdmin(), options);
    await openInstitutionsTab(page);
    await expect(getButton(page, /^Aberystwyth/)).toBeVisible();
    await captureScene(page, `admin-institutions-${variant}`);

    await getButton(page, /^Aberystwyth/).click();
    await expect(page.getByRole('radiogroup')).toBeVisible();
    await captureScene(page, `admin-institution-${variant}`);
  });
}

for (const [variant, options] of Object.entries({
  en: {},
  ...displayVariants,
})) {
  test(`Import warnings: ${variant}`, async ({ api, openApp }) => {
    await api.createInstitution({ name: 'Ngân hàng Hòa Bình' });
    await api.createInstitution({
      name: 'Credit Nord',
      email: 'post@nord.example',
    });
    await api.createInstitution({
      name: 'Fenn Mutual',
      email: 'post@fenn.example',
      active: false,
    });
    const app = await openApp(await api.createAdmin(), options);
    const { page } = app;
    async function captureFile(
      name: string,
      file: TestFile,
      expectedText: RegExp,
    ) {
      await getButton(page, /^(Choose|Elegir) /).click();
      await app.chooseFile(file);
      await expect(getVisibleText(page, expectedText)).toBeVisible();
      await captureScene(page, `admin-import-${name}-${variant}`);
    }
    await openInstitutionsTab(page);
    await getButton(page, /^(Import|Importar)$/).click();

    await captureFile(
      'warnings',
      createCsvFile(
        [
          'Crédit Nord,bank,post@nord.example',
          'Ngân hàng Hóa Bình,bank,post@hoabinh.example',
          'Fenn Mutual,bank,post@fenn.example',
        ],
        'Institution,Type,Email,Phone,Notes',
      ),
      /Phone, Notes/,
    );
    await captureFile(
      'damaged-cells',
      createCsvFile([
        'Bank ?od?,bank,biuro@lodz.example',
        'Oak School,school,#N/A',
        'OAK SCHOOL,school,office@oak.example',
      ]),
      /^#N\/A$/,
    );
    await captureFile(
      'repeated-column',
      createCsvFile([], 'name,category,email,Email address'),
      /^Email address$/,
    );
  });
}
