import { newAddress } from '../factories';
import { captureScene, expect, test } from '../harness';
import { getVisibleText } from '../harness/requests';
import {
  getButton,
  getDialogButton,
  getHeading,
  getQueueRow,
  selectQueueTab,
  submitRequestAs,
} from '../harness/review';
import {
  createFourInstitutions,
  displayVariants,
  failResponses,
  longAddress,
  stallResponses,
} from './request-fixtures';

test('Review request until it is approved', async ({
  api,
  server,
  openApp,
}) => {
  const institutions = await createFourInstitutions(api);
  await submitRequestAs(api, 'Maya Okafor', {
    institutions,
    customerReferences: { [institutions[2].id]: '00482211' },
    files: [
      await server.createBill(),
      await server.createBill({ name: 'council-tax.jpg' }),
    ],
  });
  await submitRequestAs(api, 'Hana Sato', { institutions });
  const app = await openApp(await api.createAdmin());
  const { page } = app;
  await getQueueRow(page).click();
  await expect(page.getByTestId('document-preview')).toBeVisible();
  await captureScene(page, 'admin-review');

  await getButton(page, 'View water-bill.pdf').click();
  await expect(page.locator('canvas').first()).toBeVisible();
  await captureScene(page, 'admin-review-viewer');
  await getButton(page, /^(Back|Close)$/).click();

  await getButton(page, 'More actions').click();
  await captureScene(page, 'admin-release');
  await getButton(page, 'Close').click();

  await app.setDeviceState({ isOnline: false });
  await captureScene(page, 'admin-review-offline');
  await app.setDeviceState({ isOnline: true });

  await getButton(page, 'Approve').click();
  await captureScene(page, 'admin-approve');

  await getDialogButton(page, 'Approve').click();
  await expect(getVisibleText(page, 'Sent')).toHaveCount(4);
  await captureScene(page, 'admin-approved');
});

test('Review request with warnings until it is rejected', async ({
  api,
  server,
  openApp,
}) => {
  const files = [await server.createBill({ name: 'water-bill.png' })];
  const requester = await api.createUser({ fullName: 'Maya Reed' });
  const institutions = [await api.createInstitution()];
  await api.rejectRequest(
    await submitRequestAs(api, 'Hana Sato', { files, institutions }),
  );
  await api.approveRequest(
    await api.submitRequest(requester, { institutions }),
  );
  await api.sendRequest(requester, 'PATCH', '/me', { fullName: 'Maya Okafor' });
  const request = await api.submitRequest(requester, {
    institutions,
    newAddress: { ...newAddress, line2: null },
  });
  await api.rejectRequest(request);
  await api.resubmitRequest(requester, request, {
    files,
    userMessage: 'Here is the whole page. I married in June.',
  });
  const admin = await api.createAdmin();
  await api.sendRequest(
    admin,
    'PATCH',
    `/admin/institutions/${institutions[0].id}`,
    { active: false },
  );
  const { page } = await openApp(admin);
  await getQueueRow(page).click();
  await expect(page.getByTestId('document-preview')).toBeVisible();
  await captureScene(page, 'admin-review-warnings');

  await getVisibleText(
    page,
    'Message from the requester',
  ).scrollIntoViewIfNeeded();
  await captureScene(page, 'admin-review-resubmission');

  await getButton(page, 'Approve').click();
  await captureScene(page, 'admin-approve-deactivated');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Reject').click();
  await getButton(page, 'Reject and send note').click();
  await captureScene(page, 'admin-reject-empty-note');

  await page.getByRole('checkbox', { name: 'Page cut off' }).click();
  await captureScene(page, 'admin-reject');

  await getButton(page, 'Reject and send note').click();
  await expect(getButton(page, 'Back to the queue')).toBeVisible();
  await captureScene(page, 'admin-rejected');
});

test('Review run that ends with unfinished reviews', async ({
  api,
  openApp,
}) => {
  const admin = await api.createAdmin();
  const requester = await api.createUser();
  await api.sendRequest(requester, 'PATCH', '/me', { locale: 'es' });
  await api.submitRequest(requester);
  for (const name of ['Hana Sato', 'Tomás Bianchi']) {
    await api.openRequest(await submitRequestAs(api, name), admin);
  }
  const { page } = await openApp(admin);
  await getQueueRow(page).click();
  await getButton(page, 'Reject').click();
  await page.getByRole('checkbox', { name: 'Too old' }).click();
  await page.getByRole('checkbox', { name: 'Name missing' }).click();
  await captureScene(page, 'admin-reject-other-language');

  await getButton(page, 'Reject and send note').click();
  await expect(getButton(page, /^Hana Sato, RA-/)).toBeVisible();
  await captureScene(page, 'admin-run-end');
});

test('Review request that cannot be decided', async ({ api, openApp }) => {
  const admin = await api.createAdmin();
  const otherAdmin = await api.createAdmin({ fullName: 'Amara Diallo' });
  const requester = await api.createUser();
  const request = await api.submitRequest(requester);
  await api.submitRequest(admin);
  const { page } = await openApp(admin);
  const releaseRequest = (assignee: typeof admin) =>
    api.sendRequest(assignee, 'POST', `/admin/requests/${request.id}/release`);

  await getQueueRow(page, 'Jordan Lee').click();
  await expect(page.getByTestId('document-preview')).toBeVisible();
  await captureScene(page, 'admin-review-own');
  await getButton(page, 'Back').click();

  await getQueueRow(page).click();
  await expect(getButton(page, 'Approve')).toBeEnabled();
  await releaseRequest(admin);
  await expect(getButton(page, 'Start review')).toBeVisible();
  await captureScene(page, 'admin-review-released');

  await api.openRequest(request, otherAdmin);
  await expect(getVisibleText(page, /is reviewing/)).toBeVisible();
  await captureScene(page, 'admin-review-other-admin');

  await releaseRequest(otherAdmin);
  await api.withdrawRequest(requester, request);
  await expect(getVisibleText(page, /withdrew/)).toBeVisible();
  await captureScene(page, 'admin-review-withdrawn');
});

test('Review request that is decided, then loses its requester', async ({
  api,
  openApp,
}) => {
  const requester = await api.createUser();
  await api.rejectRequest(await api.submitRequest(requester));
  const { page } = await openApp(await api.createAdmin());
  await selectQueueTab(page, 'Rejected');
  await getQueueRow(page).click();
  await expect(page.getByTestId('document-preview')).toBeVisible();
  await captureScene(page, 'admin-review-decided');
  await getVisibleText(page, /^By /).last().scrollIntoViewIfNeeded();
  await captureScene(page, 'admin-review-timeline');

  await getButton(page, 'Back').click();
  await api.sendRequest(requester, 'DELETE', '/me');
  await getQueueRow(page, 'Deleted user').click();
  await expect(getHeading(page, 'Deleted user')).toBeVisible();
  await captureScene(page, 'admin-review-deleted-user');
});

for (const [state, interceptResponses] of Object.entries({
  loading: stallResponses,
  error: failResponses,
})) {
  test(`Review request: ${state}`, async ({ api, openApp }) => {
    const request = await submitRequestAs(api, 'Maya Okafor');
    const { page } = await openApp(await api.createAdmin());
    await interceptResponses(page, new RegExp(request.id));
    await getQueueRow(page).click();
    await expect(
      state === 'error'
        ? getButton(page, 'Try again')
        : getHeading(page, 'Review request'),
    ).toBeVisible();
    await captureScene(page, `admin-review-${state}`);
  });
}

for (const [variant, options] of Object.entries(displayVariants)) {
  test(`Queue and review: ${variant}`, async ({ api, server, openApp }) => {
    const name = 'María del Carmen Featherstonehaugh-Cholmondeley';
    const institutions = await createFourInstitutions(api);
    await server.runInPast(26.5, () =>
      submitRequestAs(api, name, {
        institutions,
        ...(options.isSmallPhone && { newAddress: longAddress }),
      }),
    );
    await submitRequestAs(api, 'Hana Sato', { institutions });
    const { page } = await openApp(await api.createAdmin(), options);
    await expect(getQueueRow(page, name)).toBeVisible();
    await captureScene(page, `admin-queue-${variant}`);

    await getQueueRow(page, name).click();
    await expect(page.getByTestId('document-preview')).toBeVisible();
    await captureScene(page, `admin-review-${variant}`);

    await getButton(page, /^(Reject|Rechazar)$/).click();
    await captureScene(page, `admin-reject-${variant}`);
    await getButton(page, /^(Close|Cerrar)$/).click();

    await getButton(page, /^(Approve|Aprobar)$/).click();
    await captureScene(page, `admin-approve-${variant}`);
  });
}
