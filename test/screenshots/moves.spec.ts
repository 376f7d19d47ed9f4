import type { Page } from '@playwright/test';
import {
  captureScene,
  expect,
  test,
  type ApiDriver,
  type LaunchOptions,
  type ServerDriver,
} from '../harness';
import { FormDriver } from '../harness/form-driver';
import { changeMove, recallMove, submitCorrection } from '../harness/moves';
import { getVisibleText, openRequestCard } from '../harness/requests';
import { createFourInstitutions } from './request-fixtures';

/** One institution has confirmed, two need the requester, and one was reminded. */
async function createAnsweredMove(
  api: ApiDriver,
  server: ServerDriver,
  { isCorrected = false } = {},
) {
  const user = await api.createUser();
  const institutions = await createFourInstitutions(api);
  const [, employer, bank, insurer] = institutions;
  const request = await server.runInPast(8 * 24, async () => {
    const first = await api.submitRequest(user, {
      institutions,
      customerReferences: { [bank.id]: '12345687' },
    });
    await api.waitForDelivery(await api.approveRequest(first));
    if (!isCorrected) {
      return first;
    }
    return api.waitForDelivery(
      await api.approveRequest(await submitCorrection(api, user, first)),
    );
  });
  await api.respondToNotice(employer, 'updated');
  await api.respondToNotice(
    bank,
    'customer_not_found',
    'There is no account with that number in this name.',
  );
  await api.respondToNotice(
    insurer,
    'contact_required',
    'Call us so that we can requote your cover.',
  );
  await server.queueReminders();
  return { user, request };
}

const pressButton = (page: Page, name: RegExp) =>
  page.getByRole('button', { name }).first().click();

const variants: Record<string, LaunchOptions> = {
  '': {},
  '-spanish': { language: 'es' },
  '-small-large-text': { isSmallPhone: true, fontScale: 2 },
};

for (const [suffix, options] of Object.entries(variants)) {
  test(`Following a move up${suffix}`, async ({ api, server, openApp }) => {
    test.slow();
    const { user } = await createAnsweredMove(api, server, {
      isCorrected: true,
    });
    const { page } = await openApp(user, options);
    await expect(page.getByText('Harbour Bank')).toBeVisible();
    await captureScene(page, `move-home${suffix}`);

    await pressButton(page, /^(Approved|Aprobada)/);
    await expect(
      getVisibleText(page, /^(Needs you|Te necesitan)$/),
    ).toBeVisible();
    await captureScene(page, `move-detail${suffix}`);

    await pressButton(page, /^(Fix and resend|Corregir y reenviar)/);
    await captureScene(page, `move-reissue${suffix}`);

    await pressButton(page, /^(Close|Cerrar)$/);
    await pressButton(page, /^(I’ve sorted it|Ya lo resolví): Northgate/);
    await pressButton(page, /^City Water/);
    await page
      .getByRole('button', { name: /^(Undo|Deshacer)/ })
      .scrollIntoViewIfNeeded();
    await captureScene(page, `move-sorted${suffix}`);

    await pressButton(page, /^(More options|Más opciones)$/);
    await captureScene(page, `move-change${suffix}`);

    await pressButton(page, /^(Cancel this move|Cancelar esta mudanza)$/);
    await captureScene(page, `move-cancel${suffix}`);
  });
}

test('Correcting a move', async ({ api, server, openApp }) => {
  test.slow();
  const { user } = await createAnsweredMove(api, server);
  const form = new FormDriver(await openApp(user));
  const { page } = form;
  await openRequestCard(page, 'Approved');
  await changeMove(page, 'Correct the address or date');
  await form.getField('Address line 2').fill('Flat 8');
  await captureScene(page, 'move-correction-address');

  await form.pressNext();
  await expect(form.getText('What changes')).toBeVisible();
  await captureScene(page, 'move-correction-review');

  const correction = await api.getRequest(await form.submitRequest());
  await captureScene(page, 'move-correction-pending');

  await form.getButton('Back').click();
  await expect(form.getText('Your correction')).toBeVisible();
  await captureScene(page, 'move-correction-home');

  await api.approveRequest(correction);
  await pressButton(page, /Replaced by your correction$/);
  await expect(getVisibleText(page, 'Replaced')).toHaveCount(4);
  await captureScene(page, 'move-replaced');
});

test('Telling an institution twice', async ({ api, server, openApp }) => {
  const { user } = await createAnsweredMove(api, server);
  await api.createInstitution({ name: 'Elmfield School', category: 'school' });
  const form = new FormDriver(await openApp(user));
  await openRequestCard(form.page, 'Approved');
  await changeMove(form.page, 'Tell more institutions');
  await form.getCheckbox('City Water').click();
  await form.getCheckbox('Elmfield School').click();
  await captureScene(form.page, 'move-tell-more');

  await form.pressNext();
  await expect(form.getText('We already told')).toBeVisible();
  await captureScene(form.page, 'move-tell-more-review');
});

test('Cancelled and recalled moves', async ({ api, server, openApp }) => {
  const { user, request } = await createAnsweredMove(api, server);
  await api.waitForDelivery(
    await recallMove(api, await api.createAdmin(), request),
  );
  const laterRequest = await api.submitRequest(user, {
    institutions: request.institutions,
  });
  await api.waitForDelivery(await api.approveRequest(laterRequest));
  await api.sendRequest(user, 'POST', `/requests/${laterRequest.id}/cancel`);
  const { page } = await openApp(user);
  await expect(page.getByText('You cancelled this move')).toBeVisible();
  await captureScene(page, 'move-cancelled-home');

  await openRequestCard(page, 'Cancelled');
  await expect(page.getByText(/^Cancellation emailed today/)).toHaveCount(4);
  await captureScene(page, 'move-cancelled');

  await pressButton(page, /^Back$/);
  await pressButton(page, /Readdress cancelled this move$/);
  await expect(page.getByText(request.referenceCode)).toBeVisible();
  await captureScene(page, 'move-recalled');
});
