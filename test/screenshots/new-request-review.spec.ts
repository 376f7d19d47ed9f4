import { captureScene, expect, test } from '../harness';
import { FormDriver } from '../harness/form-driver';
import {
  displayVariants,
  failResponses,
  longAddress,
} from './request-fixtures';

test('review', async ({ api, server, openApp }) => {
  const institutions = ['Harbour Bank', 'Northgate Insurance', 'City Water'];
  await Promise.all(institutions.map(name => api.createInstitution({ name })));
  const form = new FormDriver(await openApp(await api.createUser()));
  const { page } = form;
  await form.advanceToInstitutions();
  await form.getCheckbox('Harbour Bank').click();
  await form.getButton('Add account number for Harbour Bank').click();
  await form.getField('Account number for Harbour Bank').fill('00482211');
  await captureScene(page, 'form-institutions-reference');

  await form.completeInstitutions(institutions.slice(1));
  await form.addFile(await server.createBill({ name: 'energy-bill.png' }));
  await form.completeDocuments(await server.createBill());
  await expect(
    page.getByTestId('document-preview').filter({ visible: true }),
  ).toHaveCount(2);
  await captureScene(page, 'form-review');

  await form.getButton('See what they will receive').click();
  await captureScene(page, 'form-notice-preview');
  await page.keyboard.press('Escape');

  await form.app.setDeviceState({ isOnline: false });
  await form.pressSubmit();
  await captureScene(page, 'form-review-offline');
  await form.app.setDeviceState({ isOnline: true });

  await failResponses(page, /\/requests$/);
  await form.pressSubmit();
  await expect(form.getText('Something went wrong, try again')).toBeVisible();
  await captureScene(page, 'form-review-server-error');
});

test('outcomes', async ({ api, openApp }) => {
  const user = await api.createUser();
  const request = await api.submitRequest(user);
  await api.rejectRequest(request, { rejectReason: 'other' });
  const form = new FormDriver(await openApp(user));
  const { page } = form;
  await form.getButton(/^Rejected/).click();
  await form.getButton('Edit and resubmit').click();
  await captureScene(page, 'form-review-resubmission');

  await page.route(
    '**/resubmit',
    route => route.fulfill({ status: 409, json: { code: 'invalid_status' } }),
    { times: 1 },
  );
  await form.pressSubmit();
  await expect(form.getButton('Open request')).toBeVisible();
  await captureScene(page, 'form-already-submitted');

  await form.getButton('Open request').click();
  await form.getButton('Edit and resubmit').click();
  // The success screen lasts two seconds, so its timer must not run during the capture.
  await page.evaluate(() => {
    const { setTimeout: startTimer } = window;
    window.setTimeout = ((handler: () => void, delay = 0) =>
      startTimer(
        handler,
        delay === 2000 ? 600_000 : delay,
      )) as typeof setTimeout;
  });
  await form.pressSubmit();
  await expect(form.getText('Request submitted')).toBeVisible();
  await captureScene(page, 'form-submitted');
});

test('review while another request is open', async ({
  api,
  server,
  openApp,
}) => {
  const user = await api.createUser();
  await api.rejectRequest(await api.submitRequest(user));
  await api.submitRequest(user);
  const form = new FormDriver(await openApp(user));
  await form.advanceToReview({ file: await server.createBill() });
  await form.pressSubmit();
  await expect(form.getText('You already have a request')).toBeVisible();
  await captureScene(form.page, 'form-review-open-request');

  await form.getButton('Close').click();
  await form.getButton(/^Rejected/).click();
  await form.getButton('Edit and resubmit').click();
  await expect(form.getText('Draft saved')).toBeHidden();
  await captureScene(form.page, 'form-replace-draft');
});

for (const [variant, options] of Object.entries(displayVariants)) {
  test(`every step, ${variant}`, async ({ api, openApp }) => {
    const user = await api.createUser();
    const name = 'Northern Counties Mutual Building Society';
    const institution = await api.createInstitution({ name });
    const request = await api.submitRequest(user, {
      institutions: [institution],
      newAddress: longAddress,
    });
    await api.waitForPreviews(request);
    await api.rejectRequest(request, {
      rejectReason: 'other',
      note: 'Please check the postcode.',
    });
    const form = new FormDriver(await openApp(user, options));
    await form.getButton(/^(Rejected|Rechazada)/).click();
    await form.getButton(/^(Edit and resubmit|Editar y)/).click();

    for (const stepNumber of [5, 4, 3, 2]) {
      await expect(
        form.getText(new RegExp(`${stepNumber} (of|de) 5`)),
      ).toBeVisible();
      await captureScene(form.page, `form-step-${stepNumber}-${variant}`);
      if (stepNumber >= 4 && variant !== 'spanish') {
        const lastText = stepNumber === 5 ? 'Message to the' : '1 of 3 files';
        await form.getText(lastText).evaluate(text => text.scrollIntoView());
        await captureScene(form.page, `form-step-${stepNumber}-end-${variant}`);
      }
      await form.getButton(/^(Back|Atrás|Volver)$/).click();
    }
  });
}
