import type { Route } from '@playwright/test';
import { captureScene, expect } from '../harness';
import { AccountDriver } from '../harness/account-driver';
import { FormDriver } from '../harness/form-driver';
import { changeMove } from '../harness/moves';
import { getVisibleText, openRequestCard } from '../harness/requests';
import { createErasedMove, operatorTest as test } from '../harness/retention';
import { openNoticeDetails } from '../harness/review';

const smallSpanishPhone = {
  isSmallPhone: true,
  language: 'es',
  fontScale: 2,
} as const;

for (const [name, path] of Object.entries({
  home: '/',
  privacy: '/privacy',
  'delete-account': '/delete-account',
  'not-found': '/privcy',
})) {
  test(`hosted page ${name}`, async ({ server, openPage }) => {
    const page = await openPage();
    await page.goto(server.url + path);
    await captureScene(page, `information-${name}`, { fullPage: true });

    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto(`${server.url}${path}?locale=es`);
    await page.evaluate(() => {
      document.documentElement.style.fontSize = '200%';
    });
    expect(await page.evaluate(() => document.body.scrollWidth)).toBe(320);
    await captureScene(page, `information-${name}-small-es`);
  });
}

test('Help', async ({ api, openApp }) => {
  const account = new AccountDriver(await openApp(await api.createUser()));
  const { page, dialog } = account;
  await page.route('**/operator', route => route.abort());
  await account.openProfileRow('Help');
  await expect(dialog).toContainText('couldn’t load');
  await captureScene(page, 'help-failed');

  const heldRoutes: Route[] = [];
  await page.route('**/operator', route => heldRoutes.push(route));
  await account.getButton('Try again').click();
  await expect(dialog).not.toContainText('couldn’t load');
  await captureScene(page, 'help-loading');

  await heldRoutes[0].continue();
  await expect(dialog).toContainText('Alder City Council');
  await captureScene(page, 'help');

  await page.keyboard.press('Escape');
  await account.getButton('How we use your data').click();
  await account.getButton('Privacy policy').scrollIntoViewIfNeeded();
  await captureScene(page, 'help-retention-rule');
});

test('Help on a small phone', async ({ api, openApp }) => {
  const { page } = await openApp(await api.createUser(), smallSpanishPhone);
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await page.getByRole('button', { name: 'Ayuda' }).click();
  await expect(page.getByRole('dialog')).toContainText('Alder City Council');
  await captureScene(page, 'help-small-es');
});

test('erased documents', async ({ api, server, openApp }) => {
  const requester = await api.createUser();
  await createErasedMove(api, server, requester);
  await api.createInstitution({ name: 'City Water', category: 'utility' });

  const form = new FormDriver(await openApp(requester));
  await openRequestCard(form.page, 'Approved');
  await getVisibleText(form.page, 'Documents erased').scrollIntoViewIfNeeded();
  await captureScene(form.page, 'erased-detail');

  await changeMove(form.page, 'Tell more institutions');
  await form.getCheckbox('City Water').click();
  await form.pressNext();
  await expect(form.getText(/no longer keep/)).toBeVisible();
  await captureScene(form.page, 'erased-form');

  const { page } = await openApp(await api.createAdmin());
  await openNoticeDetails(page);
  await getVisibleText(page, 'Document erased').scrollIntoViewIfNeeded();
  await captureScene(page, 'erased-review');

  const small = await openApp(requester, smallSpanishPhone);
  await small.page
    .getByRole('button', { name: /48 Alder Grove/ })
    .first()
    .click();
  await getVisibleText(small.page, /^Guardamos los/).scrollIntoViewIfNeeded();
  await captureScene(small.page, 'erased-detail-small-es');
});
