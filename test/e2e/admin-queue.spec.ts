import { doubleTap, expect, test } from '../harness';
import { getVisibleText } from '../harness/requests';
import {
  createFailedEmail,
  getButton,
  getHeading,
  getQueueRow,
  openQueueSearch,
  selectQueueTab,
  submitRequestAs,
} from '../harness/review';

test('lists pending requests oldest first, and marks one that has waited over 24 hours', async ({
  api,
  server,
  openApp,
}) => {
  await submitRequestAs(api, 'Maya Okafor');
  await server.runInPast(26.5, () => submitRequestAs(api, 'Tomás Bianchi'));
  const { page } = await openApp(await api.createAdmin());

  const rows = getButton(page, /1 institution/);
  await expect(rows.first()).toHaveAccessibleName(
    /^Tomás Bianchi.*waiting 26 hours, Over 24 h$/,
  );
  await expect(rows.last()).toHaveAccessibleName(/^Maya Okafor.*minutes?$/);
});

test('new request appears and is counted without a refresh', async ({
  api,
  openApp,
}) => {
  const app = await openApp(await api.createAdmin());
  await expect(getVisibleText(app.page, 'All caught up')).toBeVisible();
  await app.waitForPushRegistration();

  await submitRequestAs(api, 'Maya Okafor');
  await expect(getQueueRow(app.page)).toBeVisible();
  await expect(app.page.getByRole('tab', { name: 'Pending, 1' })).toBeVisible();
});

test('In review names the assignee', async ({ api, openApp }) => {
  const otherAdmin = await api.createAdmin({ fullName: 'Amara Diallo' });
  await api.openRequest(await submitRequestAs(api, 'Maya Okafor'), otherAdmin);
  const { page } = await openApp(await api.createAdmin());

  await selectQueueTab(page, 'In review');
  await expect(getQueueRow(page)).toContainText('With Amara Diallo');
});

test('search finds a request in another status by its reference code', async ({
  api,
  openApp,
}) => {
  await submitRequestAs(api, 'Tomás Bianchi');
  const request = await api.approveRequest(
    await submitRequestAs(api, 'Maya Okafor'),
  );
  const { page } = await openApp(await api.createAdmin());

  await openQueueSearch(page);
  await page.getByRole('searchbox').fill(request.referenceCode.toLowerCase());
  await expect(getQueueRow(page)).toContainText('Approved');
  await expect(getQueueRow(page, 'Tomás Bianchi')).toBeHidden();
});

test('scrolling to the end loads the next page', async ({
  api,
  server,
  openApp,
}) => {
  const files = [await server.createBill()];
  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      submitRequestAs(api, `Requester ${index}`, { files }),
    ),
  );
  await submitRequestAs(api, 'Maya Okafor', { files });
  const { page } = await openApp(await api.createAdmin());

  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await getQueueRow(page).count()).toBe(1);
  }).toPass();
});

test('seven rows fit between an alert and the tab bar at 390 × 844', async ({
  api,
  server,
  openApp,
}) => {
  await createFailedEmail(api, server, { institutionName: 'City Water' });
  const files = [await server.createBill()];
  for (let index = 1; index <= 7; index++) {
    await submitRequestAs(api, `Requester ${index}`, { files });
  }
  const { page } = await openApp(await api.createAdmin());
  await expect(getButton(page, '1 email failed to send')).toBeVisible();

  const rowBox = await getQueueRow(page, 'Requester 7').boundingBox();
  const tabBox = await page.getByRole('tab', { name: /^Queue/ }).boundingBox();
  expect(rowBox!.y + rowBox!.height).toBeLessThanOrEqual(tabBox!.y);
});

test('header scrolls away at 320 × 568 with 200% text', async ({
  api,
  openApp,
}) => {
  for (const name of ['Hana Sato', 'Dan Whitlock', 'Ana Cole', 'Maya Okafor']) {
    await submitRequestAs(api, name);
  }
  const { page } = await openApp(await api.createAdmin(), {
    isSmallPhone: true,
    fontScale: 2,
  });
  await expect(getQueueRow(page, 'Hana Sato')).toBeVisible();
  await expect(getHeading(page, 'Review queue')).toBeInViewport();

  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 400);
  await expect(
    page.getByRole('tab', { name: /^Pending/ }),
  ).not.toBeInViewport();
});

for (const language of ['en', 'es'] as const) {
  test(`tab labels are whole at 320 × 568 with 200% text: ${language}`, async ({
    api,
    openApp,
  }) => {
    const { page } = await openApp(await api.createAdmin(), {
      isSmallPhone: true,
      fontScale: 2,
      language,
    });
    const labels = page.getByRole('tablist').last().getByText(/\w/);
    await expect(labels).toHaveCount(4);

    const overflowWidths = await labels.evaluateAll(elements =>
      elements.map(element => element.scrollWidth - element.clientWidth),
    );
    expect(overflowWidths).toEqual([0, 0, 0, 0]);
  });
}

test('tab bar and its notch hide the rows that scroll beneath them', async ({
  api,
  openApp,
}) => {
  for (const name of ['Hana Sato', 'Dan Whitlock', 'Ana Cole', 'Maya Okafor']) {
    await submitRequestAs(api, name);
  }
  const { page } = await openApp(await api.createAdmin(), {
    isSmallPhone: true,
    fontScale: 2,
  });
  const row = getQueueRow(page, 'Dan Whitlock');
  await expect(row).toBeVisible();
  const tabBar = page.getByRole('tablist').last();
  const initialImage = await tabBar.screenshot();

  await row.evaluate(element => element.scrollIntoView({ block: 'end' }));

  await expect(row).toBeInViewport();
  expect((await tabBar.screenshot()).equals(initialImage)).toBe(true);
});

test('rows keep their positions when a colleague opens the first one', async ({
  api,
  openApp,
}) => {
  const request = await submitRequestAs(api, 'Hana Sato');
  await submitRequestAs(api, 'Maya Okafor');
  const colleague = await api.createAdmin({
    fullName: 'María del Carmen Featherstonehaugh',
  });
  const app = await openApp(await api.createAdmin());
  await app.waitForPushRegistration();
  const expectedBox = await getQueueRow(app.page).boundingBox();

  await api.openRequest(request, colleague);
  await expect(getQueueRow(app.page, 'Hana Sato')).toContainText('With María');
  expect(await getQueueRow(app.page).boundingBox()).toEqual(expectedBox);
});

test.describe('Review next', () => {
  test('opens only the oldest request on a double tap', async ({
    api,
    openApp,
  }) => {
    await submitRequestAs(api, 'Maya Okafor');
    const laterRequest = await submitRequestAs(api, 'Hana Sato');
    const { page } = await openApp(await api.createAdmin());

    await doubleTap(getButton(page, 'Review next'));
    await expect(getHeading(page, 'Maya Okafor')).toBeVisible();
    await expect(getButton(page, 'Approve')).toBeEnabled();
    expect((await api.getRequest(laterRequest)).status).toBe('pending');
  });

  test('opens the following request when a colleague takes the oldest during the call', async ({
    api,
    openApp,
  }) => {
    const oldestRequest = await submitRequestAs(api, 'Maya Okafor');
    await submitRequestAs(api, 'Hana Sato');
    const colleague = await api.createAdmin({ fullName: 'Amara Diallo' });
    const { page } = await openApp(await api.createAdmin());
    await page.route(/claim-next/, async route => {
      await api.openRequest(oldestRequest, colleague);
      await route.continue();
    });

    await getButton(page, 'Review next').click();
    await expect(getHeading(page, 'Hana Sato')).toBeVisible();
  });

  test('repeats a lost claim that emptied the queue', async ({
    api,
    openApp,
  }) => {
    await submitRequestAs(api, 'Maya Okafor');
    const app = await openApp(await api.createAdmin());
    const { page } = app;
    await expect(getQueueRow(page)).toBeVisible();

    await app.setDeviceState({ dropResponses: true });
    await getButton(page, 'Review next').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Pending, 0' })).toBeVisible();
    await app.setDeviceState({ dropResponses: false });
    await getButton(page, 'Review next').click();
    await expect(getHeading(page, 'Maya Okafor')).toBeVisible();
  });

  test('reports an empty queue when only the admin’s own request is pending', async ({
    api,
    openApp,
  }) => {
    const admin = await api.createAdmin();
    await api.submitRequest(admin);
    const { page } = await openApp(admin);

    await getButton(page, 'Review next').click();
    await expect(
      getVisibleText(page, 'No more requests are waiting for you'),
    ).toBeVisible();
  });

  test('is hidden while no request is pending', async ({ api, openApp }) => {
    const { page } = await openApp(await api.createAdmin());
    await expect(getVisibleText(page, 'All caught up')).toBeVisible();
    await expect(getButton(page, 'Review next')).toBeHidden();
  });
});
