import type { Page } from '@playwright/test';
import { captureScene, expect, test } from '../harness';
import { getVisibleText } from '../harness/requests';
import { getButton, openQueueSearch } from '../harness/review';

const variants = [
  { suffix: '', options: {} },
  { suffix: '-es-small', options: { language: 'es', isSmallPhone: true } },
] as const;

/** Finds a seeded request by its requester's email address and a badge of its row. */
async function openSeededRequest(page: Page, email: string, badge: string) {
  await page.getByRole('searchbox').fill(email);
  await getButton(page, new RegExp(`${email}.*(${badge})`))
    .first()
    .click();
  await expect(page.getByTestId('document-preview')).toBeVisible();
}

const goBack = (page: Page) => getButton(page, /^(Back|Atrás)$/).click();

const scrollToInstitutions = (page: Page) =>
  getVisibleText(page, /^\d+ (institutions|entidades)$/).evaluate(title =>
    title.scrollIntoView(),
  );

for (const { suffix, options } of variants) {
  test(`Linked requests in review${suffix}`, async ({
    api,
    server,
    openApp,
  }) => {
    test.slow();
    await server.seedDatabase();
    const { page } = await openApp(await api.createAdmin(), options);
    const captureState = (name: string) =>
      captureScene(page, `admin-move-${name}${suffix}`);
    const captureApproval = async (name: string) => {
      await getButton(page, /^(Approve|Aprobar)$/).click();
      await captureState(name);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /^Cancel/ })
        .click();
    };

    await openQueueSearch(page);
    await openSeededRequest(page, 'hana.sato@example.com', 'Correc');
    await captureState('correction');
    await page
      .getByLabel(/^(New address|Nueva dirección): /)
      .scrollIntoViewIfNeeded();
    await captureState('correction-difference');
    await captureApproval('correction-approve');
    await goBack(page);

    await openSeededRequest(
      page,
      'marcus.webb@example.com',
      'More institutions|Más entidades',
    );
    await scrollToInstitutions(page);
    await captureState('tell-more');
    await captureApproval('tell-more-approve');
    await goBack(page);

    await openSeededRequest(page, 'e.petrova@example.net', 'Pend');
    await captureState('similar');
    await getButton(page, /(Compare with|Comparar con) RA-/).click();
    await scrollToInstitutions(page);
    await captureState('follow-ups');
  });

  test(`Ended moves${suffix}`, async ({ api, server, openApp }) => {
    test.slow();
    await server.seedDatabase();
    const { page } = await openApp(await api.createAdmin(), options);
    const captureState = (name: string) =>
      captureScene(page, `admin-move-${name}${suffix}`);

    await openQueueSearch(page);
    await openSeededRequest(
      page,
      'noor.rahman@example.com',
      'Replaced|Sustituida',
    );
    await captureState('replaced');
    await goBack(page);
    await captureState('queue-badges');

    await openSeededRequest(page, 'isla.brennan@example.com', 'Cancel');
    await captureState('cancelled');
    await scrollToInstitutions(page);
    await captureState('cancelled-notices');
    await goBack(page);

    await openSeededRequest(
      page,
      'felix.grant@example.com',
      'Recalled|Anulada',
    );
    await captureState('recalled');
  });

  test(`Fraud reports${suffix}`, async ({ api, server, openApp }) => {
    test.slow();
    await server.seedDatabase();
    const { page } = await openApp(await api.createAdmin(), options);
    const captureState = (name: string) =>
      captureScene(page, `admin-fraud-${name}${suffix}`);
    const banner = getButton(page, /^1 (report|alerta) /);
    const dismissButton = getButton(page, /^(Dismiss|Descartar):/);

    await expect(banner).toBeVisible();
    await captureState('banner');
    await banner.click();
    await expect(dismissButton).toBeVisible();
    await captureState('list');

    await getButton(page, /Ruth Ellison/).click();
    await expect(page.getByTestId('document-preview')).toBeVisible();
    await captureState('request');
    await goBack(page);

    await getButton(page, /^(Recall|Anular):/).click();
    await captureState('recall');
    await getButton(page, /^(Recall and tell|Anular y avisar)/).click();
    await captureState('recall-invalid');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^(Close|Cerrar)$/ })
      .last()
      .click();

    await dismissButton.click();
    await captureState('dismiss');
    await getButton(page, /^(Dismiss report|Descartar alerta)$/).click();
    await expect(
      getVisibleText(page, /^(No open reports|No hay alertas abiertas)$/),
    ).toBeVisible();
    await captureState('empty');
  });
}
