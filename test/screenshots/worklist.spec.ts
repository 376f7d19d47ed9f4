import type { Page } from '@playwright/test';
import { captureScene, expect, test } from '../harness';
import { getDateInDays } from '../harness/form-driver';
import { submitCorrection } from '../harness/moves';
import {
  getAnswerSelect,
  requestWorklistEmail,
  sendAnswers,
  sendNoticeFrom,
} from '../harness/worklist';

const viewports = {
  desktop: { width: 1280, height: 800 },
  phone: { width: 320, height: 568 },
};

async function captureWidths(page: Page, name: string, fullPage = true) {
  for (const [widthName, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    await captureScene(page, `${name}-${widthName}`, { fullPage });
    expect(await page.evaluate(() => document.body.scrollWidth)).toBe(
      viewport.width,
    );
  }
}

for (const language of ['en', 'es']) {
  test.describe(language, () => {
    test.slow();
    const capture = (page: Page, state: string, fullPage?: boolean) =>
      captureWidths(page, `worklist-${state}-${language}`, fullPage);

    test('worklist and its results', async ({ api, server, openPage }) => {
      const bank = await api.createInstitution();
      const withReference = (reference: string) => ({
        customerReferences: { [bank.id]: reference },
      });
      const priya = await sendNoticeFrom(
        api,
        'Priya Shah',
        bank,
        withReference('12345678'),
      );
      await api.waitForDelivery(
        await api.approveRequest(
          await submitCorrection(api, priya.requester, priya.request),
        ),
      );
      await sendNoticeFrom(api, 'Tomás Bianchi', bank, {
        ...withReference('40028811'),
        householdMembers: [
          {
            fullName: 'María de los Ángeles Fernández-Bianchi',
            institutionIds: [bank.id],
            ...withReference('GB29 0016 1331 9268 19'),
          },
        ],
      });
      const dan = await sendNoticeFrom(
        api,
        'Dan Whitlock',
        bank,
        withReference('55190274'),
      );
      await api.sendRequest(
        dan.requester,
        'POST',
        `/requests/${dan.request.id}/cancel`,
      );
      await server.waitForEmail(bank.email, 5);
      await sendNoticeFrom(api, 'Hana Sato', bank, {
        endDate: getDateInDays(260),
      });
      const noticeUrl = await server.waitForNoticeUrl(bank.email);
      const { url } = await requestWorklistEmail(
        await openPage(),
        server,
        bank.email,
      );
      const page = await openPage({ locale: language });

      await page.goto(`${url}?tab=answered`);
      await capture(page, 'no-answers');
      await page.goto(url);
      await capture(page, 'unanswered');
      await sendAnswers(page);
      await expect(page.getByRole('alert')).toBeVisible();
      await capture(page, 'nothing-chosen', false);

      await page.request.post(noticeUrl, {
        data: {
          institutionResponse: 'contact_required',
          institutionNote: 'Please call your branch.',
        },
      });
      await getAnswerSelect(page, 'Hana Sato').selectOption('updated');
      await getAnswerSelect(page, 'Priya Shah').selectOption('updated');
      await sendAnswers(page);
      await expect(page.getByRole('alert')).toHaveCount(2);
      await capture(page, 'conflict');

      await getAnswerSelect(page, 'Dan Whitlock').selectOption('acknowledged');
      await page.getByRole('checkbox').check();
      await sendAnswers(page);
      await expect(page.getByRole('table')).toBeHidden();
      await capture(page, 'all-answered');
      await page.goto(`${url}?tab=answered`);
      await capture(page, 'answered');

      const link = page.getByRole('link', { name: 'Priya Shah' });
      await page.goto((await link.getAttribute('href'))!);
      await capture(page, 'notice');
      await page.goto(`${url}/notices/${crypto.randomUUID()}`);
      await capture(page, 'notice-closed');
    });

    test('worklist pages', async ({ api, server, openPage }) => {
      const bank = await api.createInstitution();
      for (let index = 0; index < 101; index++) {
        await sendNoticeFrom(api, `Customer ${index + 1}`, bank);
      }
      const { url } = await requestWorklistEmail(
        await openPage(),
        server,
        bank.email,
      );
      const page = await openPage({ locale: language });
      await page.goto(url);
      await page.getByRole('navigation').last().getByRole('link').click();
      await expect(page.getByRole('combobox')).toHaveCount(1);
      await capture(page, 'last-page');
      await page.getByRole('checkbox').check();
      await sendAnswers(page);
      await expect(page.getByRole('table')).toBeHidden();
      await capture(page, 'end-of-pages');
    });

    test('worklist submit after the expiry', async ({
      api,
      server,
      openPage,
    }) => {
      const bank = await api.createInstitution();
      const page = await openPage({ locale: language });
      await server.runInPast(9, async () => {
        await sendNoticeFrom(api, 'Priya Shah', bank);
        const { url } = await requestWorklistEmail(
          await openPage(),
          server,
          bank.email,
        );
        await page.goto(url);
      });
      await page.getByRole('checkbox').check();
      await sendAnswers(page);
      await expect(page.getByRole('textbox')).toBeVisible();
      await capture(page, 'expired-submit');
      await page.getByRole('button').click();
      await expect(page.getByRole('textbox')).toHaveAttribute(
        'aria-invalid',
        'true',
      );
      await capture(page, 'wrong-new-link');
    });

    test('worklist link', async ({ api, server, openPage }) => {
      const bank = await api.createInstitution();
      const { noticeUrl, expiredUrl } = await server.runInPast(9, async () => {
        await sendNoticeFrom(api, 'Priya Shah', bank);
        return {
          noticeUrl: await server.waitForNoticeUrl(bank.email),
          expiredUrl: (
            await requestWorklistEmail(await openPage(), server, bank.email)
          ).url,
        };
      });
      const page = await openPage({
        locale: language,
        expectsServerError: true,
      });
      async function requestLink() {
        await page.goto(noticeUrl);
        await page.getByRole('button').last().click();
        await page.waitForURL(/worklist-link/);
      }

      await page.goto(expiredUrl);
      await capture(page, 'expired');
      await page.goto('/worklists/incomplete');
      await capture(page, 'unknown');
      await page.goto(noticeUrl);
      await capture(page, 'offer');

      await server.setFailures({ smtp: true });
      await requestLink();
      await capture(page, 'link-not-sent');
      await server.setFailures({});
      await requestLink();
      await capture(page, 'link-sent');
      for (let index = 0; index < 4; index++) {
        await requestLink();
      }
      await capture(page, 'link-limited');

      const emailPage = await openPage();
      await emailPage.setContent((await server.waitForEmail(bank.email)).html);
      await capture(emailPage, 'email');
    });
  });
}
