import { readFile } from 'node:fs/promises';
import { expect, test } from '../harness';
import { getVisibleText } from '../harness/requests';
import {
  getAnswerSelect,
  requestWorklistEmail,
  sendAnswers,
  sendNoticeFrom,
} from '../harness/worklist';

const withoutJavaScript = { isJavaScriptEnabled: false };

test('answers 60 notices from one email in two page loads @main', async ({
  api,
  server,
  openPage,
}) => {
  test.slow();
  const bank = await api.createInstitution();
  const notices = await Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      sendNoticeFrom(api, `Customer ${index + 10}`, bank),
    ),
  );
  const page = await openPage(withoutJavaScript);
  const email = await requestWorklistEmail(page, server, bank.email);
  let pageLoadCount = 0;
  page.on('request', request => {
    pageLoadCount += Number(request.isNavigationRequest());
  });

  await page.goto(email.url);
  await getAnswerSelect(page, 'Customer 10').selectOption('Customer not found');
  await page.getByRole('checkbox', { name: 'Address updated' }).check();
  await sendAnswers(page);

  await expect(page.getByRole('alert')).toHaveText('60 answers saved.');
  await expect(page.getByText('Nothing to answer')).toBeVisible();
  expect(pageLoadCount).toBe(2);
  const requests = await Promise.all(
    notices.map(({ request }) => api.getRequest(request)),
  );
  expect(
    requests.map(request => request.notifications[0].institutionResponse),
  ).toEqual(['customer_not_found', ...Array(59).fill('updated')]);
});

test('updates the requester’s open screen from a worklist answer', async ({
  api,
  server,
  openApp,
  openPage,
}) => {
  const bank = await api.createInstitution();
  const { requester } = await sendNoticeFrom(api, 'Maya Okafor', bank);
  const app = await openApp(requester);
  await app.page.getByRole('button', { name: /48 Alder Grove/ }).click();
  const page = await openPage(withoutJavaScript);
  await page.goto((await requestWorklistEmail(page, server, bank.email)).url);

  await getAnswerSelect(page, 'Maya Okafor').selectOption('Address updated');
  await sendAnswers(page);

  await expect(getVisibleText(app.page, '1 done')).toBeVisible();
});

test('adds a note in a new tab, and keeps the other choices', async ({
  api,
  server,
  openPage,
}) => {
  const bank = await api.createInstitution();
  await sendNoticeFrom(api, 'Hana Sato', bank);
  const { request } = await sendNoticeFrom(api, 'Priya Shah', bank);
  const page = await openPage(withoutJavaScript);
  await page.goto((await requestWorklistEmail(page, server, bank.email)).url);
  await getAnswerSelect(page, 'Hana Sato').selectOption('Address updated');

  const noticePagePromise = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Priya Shah' }).click();
  const noticePage = await noticePagePromise;
  await noticePage.getByRole('radio', { name: 'must contact us' }).check();
  await noticePage.getByRole('textbox').fill('Please call us.');
  await noticePage.getByRole('button', { name: 'Send answer' }).click();
  await expect(noticePage.getByRole('status')).toBeVisible();
  await sendAnswers(page);

  await expect(page.getByRole('link', { name: 'Answered (2)' })).toBeVisible();
  const { notifications } = await api.getRequest(request);
  expect(notifications[0].institutionNote).toBe('Please call us.');
});

test('sends the chosen answers with a new link after the first expires', async ({
  api,
  server,
  openPage,
}) => {
  const bank = await api.createInstitution();
  const page = await openPage(withoutJavaScript);
  await server.runInPast(9, async () => {
    await sendNoticeFrom(api, 'Hana Sato', bank);
    await page.goto((await requestWorklistEmail(page, server, bank.email)).url);
  });
  await getAnswerSelect(page, 'Hana Sato').selectOption('Address updated');
  await sendAnswers(page);
  await sendNoticeFrom(api, 'Priya Shah', bank);
  const { url } = await requestWorklistEmail(
    await openPage(),
    server,
    bank.email,
  );

  await page.getByLabel('New link').fill(url);
  await page.getByRole('button', { name: 'Send answers' }).click();

  await expect(page.getByRole('alert')).toHaveText('1 answer saved.');
  await expect(page.getByRole('rowheader')).toHaveText([/Priya Shah/]);
});

test('accepts a second submit after the first was stopped', async ({
  api,
  server,
  openPage,
}) => {
  const bank = await api.createInstitution();
  await sendNoticeFrom(api, 'Hana Sato', bank);
  const page = await openPage();
  const { url } = await requestWorklistEmail(page, server, bank.email);
  await page.clock.install();
  await page.goto(url);
  await getAnswerSelect(page, 'Hana Sato').selectOption('Address updated');
  // Like the browser's Stop button, this abort leaves the page in place.
  await page.route(url, route => route.abort('aborted'), { times: 1 });
  await sendAnswers(page);
  await expect(page.locator('form')).toHaveAttribute('aria-busy', 'true');

  await page.clock.runFor(20_000);
  await sendAnswers(page);

  await expect(page.getByRole('alert')).toHaveText('1 answer saved.');
});

test('lists and downloads only the institution’s own notices', async ({
  api,
  server,
  openPage,
}) => {
  const bank = await api.createInstitution();
  const utility = await api.createInstitution({ name: 'City Water' });
  await sendNoticeFrom(api, 'Tomás Bianchi', bank);
  await sendNoticeFrom(api, 'Hana Sato', utility);
  const page = await openPage(withoutJavaScript);
  await page.goto((await requestWorklistEmail(page, server, bank.email)).url);

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download CSV' }).click();
  const download = await downloadPromise;

  await expect(page.getByRole('rowheader')).toHaveText([/Tomás Bianchi/]);
  expect(download.suggestedFilename()).toBe('notices.csv');
  const content = await readFile(await download.path(), 'utf8');
  expect(content).toMatch(/^\uFEFFreferenceCode,.*\r\n.*Tomás Bianchi.*\r\n$/);
});
