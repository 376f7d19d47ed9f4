import type { Page } from '@playwright/test';
import * as en from '../../src/i18n/locales/en';
import * as es from '../../src/i18n/locales/es';
import type { Overview } from '../../src/types/api';
import { captureScene, expect, test, type LaunchOptions } from '../harness';
import { getVisibleText } from '../harness/requests';
import { getButton } from '../harness/review';
import { buildOverview, undecidedFigures } from '../overview';
import { failResponses, stallResponses } from './request-fixtures';

const overviewUrl = /\/admin\/overview\?/;
const monthCounts = [
  22, 10, 66, 66, 58, 74, 74, 24, 10, 64, 77, 64, 88, 96, 25, 19, 55, 67, 60,
  75, 75, 24, 11, 66, 78, 66, 90, 87, 26, 20,
];
const longName =
  'Westmere and District Metropolitan Borough Council Revenues and Benefits Service';

const extremeOverview = buildOverview(
  {
    approvedCount: 23_999,
    rejectedCount: 2403,
    medianWaitSeconds: 45 * 60,
    p90WaitSeconds: 12 * 86_400,
    noticeCount: 68_000,
    confirmedCount: 67_999,
    rejectionReasons: [
      { reason: 'needs_more_info', rejectedCount: 2300 },
      { reason: 'invalid_document', rejectedCount: 100 },
      { reason: 'address_mismatch', rejectedCount: 2 },
      { reason: 'other', rejectedCount: 1 },
    ],
    lowestAnswerRates: [
      {
        institutionId: 'council',
        name: longName,
        category: 'government',
        noticeCount: 12_400,
        answeredCount: 9600,
      },
    ],
    unlistedNames: [
      { name: 'Donaudampfschifffahrtsgesellschaft', requesterCount: 1200 },
      { name: longName, requesterCount: 1 },
    ],
  },
  monthCounts.map((count, index) => (index === 20 ? 25_000 : count % 4)),
);

const serveOverview = (page: Page, json: Overview) =>
  page.route(overviewUrl, route => route.fulfill({ json }));

const phones: Record<string, LaunchOptions> = {
  en: {},
  es: { language: 'es' },
  'en-small-large-text': { isSmallPhone: true, fontScale: 2 },
  'es-small-large-text': { language: 'es', isSmallPhone: true, fontScale: 2 },
};

for (const [phoneName, options] of Object.entries(phones)) {
  const { overview: texts, common } = options.language === 'es' ? es : en;

  test(`Overview: ${phoneName}, without figures`, async ({ api, openApp }) => {
    const { page } = await openApp(await api.createAdmin(), options);

    async function captureAt(text: string, name: string) {
      await getVisibleText(page, text).evaluate(element =>
        element.scrollIntoView(),
      );
      await captureScene(page, `overview-${phoneName}-${name}`);
    }

    await failResponses(page, overviewUrl);
    await getButton(page, texts.title).click();
    await captureAt(common.loadFailed, 'error');

    await stallResponses(page, overviewUrl);
    await getButton(page, common.actions.retry).click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScene(page, `overview-${phoneName}-loading`);

    await page.unroute(overviewUrl);
    await page.getByRole('radio', { name: /^7/ }).click();
    await captureAt(texts.empty.message, 'empty');
  });

  for (const [name, overview] of Object.entries({
    typical: buildOverview({}, monthCounts),
    extreme: extremeOverview,
    undecided: buildOverview(undecidedFigures, [0, 0, 0, 0, 0, 1, 2]),
  })) {
    test(`Overview: ${phoneName}, ${name}`, async ({ api, openApp }) => {
      const app = await openApp(await api.createAdmin(), options);
      const { page } = app;
      const sceneName = `overview-${phoneName}-${name}`;
      await serveOverview(page, overview);
      await getButton(page, texts.title).click();
      await expect(getVisibleText(page, texts.daily.title)).toBeVisible();
      await captureScene(page, sceneName);

      // A tall window shows everything that scrolls.
      await page.setViewportSize({
        width: page.viewportSize()!.width,
        height: options.isSmallPhone ? 3200 : 1300,
      });
      await app.setDeviceState({ isOnline: false });
      await captureScene(page, `${sceneName}-whole-offline`);

      if (name === 'undecided') {
        await getButton(page, texts.daily.showList).click();
        await captureScene(page, `${sceneName}-days`);
      }
    });
  }
}
