import { captureScene, expect, test, type LaunchOptions } from '../harness';
import { getVisibleText } from '../harness/requests';
import {
  createConfirmedAndMistypedNotices,
  createSentNotice,
  getButton,
  getDialogButton,
  openInstitutionsTab,
  openNoticeDetails,
  submitRequestAs,
} from '../harness/review';

const variants: [string, LaunchOptions][] = [
  ['', {}],
  ['-small-es', { isSmallPhone: true, language: 'es' }],
];

for (const [suffix, options] of variants) {
  test(`Resend all${suffix}`, async ({ api, server, openApp }) => {
    const institutions = [await api.createInstitution()];
    await server.setFailures({ smtp: true });
    for (const name of ['Maya Okafor', 'Tomás Bianchi']) {
      await api.waitForDelivery(
        await api.approveRequest(
          await submitRequestAs(api, name, { institutions }),
        ),
      );
    }
    const { page } = await openApp(await api.createAdmin(), options);
    await getButton(page, /^(No se .* )?2 (emails|correos)/).click();
    const resendAllButton = getButton(page, /^(Resend all|Reenviar los) 2$/);
    await expect(resendAllButton).toBeVisible();
    await captureScene(page, `admin-failed-emails-several${suffix}`);

    await resendAllButton.click();
    await captureScene(page, `admin-resend-all${suffix}`);
  });

  test(`Choosing an earlier address${suffix}`, async ({ api, openApp }) => {
    await createConfirmedAndMistypedNotices(api);
    const { page } = await openApp(await api.createAdmin(), options);
    await openInstitutionsTab(page);
    await expect(getButton(page, /^Harbour Bank/)).toBeVisible();
    await captureScene(page, `admin-institutions-earlier-links${suffix}`);

    await getButton(page, /^Harbour Bank/).click();
    await getButton(page, /^2 (notices|avisos)/).click();
    await page.getByRole('radio', { name: /^moves@harbor\./ }).click();
    await captureScene(page, `admin-institution-revoke-choice${suffix}`);
  });
}

test('One notice on its request', async ({ api, openApp }) => {
  await createSentNotice(api);
  const app = await openApp(await api.createAdmin());
  const { page } = app;
  await openNoticeDetails(page);
  await getButton(page, /^Revoke link/).scrollIntoViewIfNeeded();
  await captureScene(page, 'admin-notice-details');

  await getButton(page, /^Revoke link/).click();
  await page.route('**/revoke', route => route.abort());
  await getDialogButton(page, 'Revoke').click();
  await expect(getVisibleText(page, /^We got no reply/)).toBeVisible();
  await captureScene(page, 'admin-notice-revoke-no-reply');
});

test('Request that opens from the list alone', async ({ api, openApp }) => {
  const requester = await api.createUser();
  await api.approveRequest(await api.submitRequest(requester));
  await api.approveRequest(await api.submitRequest(requester));
  const app = await openApp(requester);
  const earlierRequest = getButton(app.page, /Approved/).last();
  await expect(earlierRequest).toBeVisible();
  await app.setDeviceState({ isOnline: false });
  await earlierRequest.click();
  await expect(
    getVisibleText(app.page, /will appear once this request loads/),
  ).toBeVisible();
  await captureScene(app.page, 'request-detail-from-list');
});
