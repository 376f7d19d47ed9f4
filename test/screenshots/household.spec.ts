import type { Page } from '@playwright/test';
import { captureScene, expect, test } from '../harness';
import { getDateInDays } from '../harness/form-driver';
import {
  createApprovedHouseholdMove,
  submitHouseholdMove,
} from '../harness/household-move';
import { submitCorrection } from '../harness/moves';
import { getVisibleText } from '../harness/requests';
import { getButton, getQueueRow, openInstitutionsTab } from '../harness/review';

const variants = [
  { suffix: '', options: {} },
  { suffix: '-es-small', options: { language: 'es', isSmallPhone: true } },
] as const;

const pressButton = (page: Page, name: RegExp) =>
  getButton(page, name).first().click();

const scrollToText = (page: Page, text: string | RegExp) =>
  getVisibleText(page, text)
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));

for (const { suffix, options } of variants) {
  const captureState = (page: Page, name: string) =>
    captureScene(page, `household-${name}${suffix}`);

  test(`Household’s move after approval${suffix}`, async ({ api, openApp }) => {
    test.slow();
    const { user, bank, request } = await createApprovedHouseholdMove(api);
    await api.respondToNotice(bank, 'customer_not_found');
    const { page } = await openApp(user, options);
    await expect(page.getByText('Alder Gym')).toBeVisible();
    await captureState(page, 'home');

    await pressButton(page, /^(Approved|Aprobada)/);
    await captureState(page, 'detail');

    await pressButton(page, /^(Fix and resend|Corregir y reenviar)/);
    await captureState(page, 'reissue');

    await pressButton(page, /^(Close|Cerrar)$/);
    await pressButton(page, /^(Share notice|Compartir aviso)/);
    await pressButton(page, /^Elmfield School/);
    await pressButton(page, /^(I’ve sorted it|Ya lo resolví): Alder/);
    await expect(getButton(page, /^(Undo|Deshacer)/)).toBeVisible();
    await scrollToText(page, 'Alder Gym');
    await captureState(page, 'sorted');

    await api.approveRequest(await submitCorrection(api, user, request));
    await pressButton(page, /^(Replaced by|Sustituida por|Reemplazada por)/);
    await getButton(
      page,
      /^(Share the correction|Compartir la corrección)/,
    ).waitFor();
    await captureState(page, 'corrected');

    await pressButton(page, /^(More options|Más opciones)$/);
    await pressButton(page, /^(Cancel this move|Cancelar esta mudanza)$/);
    await captureState(page, 'cancel');

    await pressButton(page, /^(Cancel move|Cancelar (la )?mudanza)$/);
    await getButton(
      page,
      /^(Share the cancellation|Compartir la cancelación)/,
    ).scrollIntoViewIfNeeded();
    await captureState(page, 'cancelled');
  });

  test(`Household’s request in review${suffix}`, async ({ api, openApp }) => {
    test.slow();
    const { user, content, request } = await submitHouseholdMove(api);
    await api.rejectRequest(request);
    await api.waitForPreviews(
      await api.resubmitRequest(user, request, {
        ...content,
        endDate: getDateInDays(60),
        householdMembers: [
          ...content.householdMembers,
          {
            fullName: 'Ravi Shah',
            institutionIds: content.householdOnlyInstitutionIds,
          },
        ],
      }),
    );
    const { page: requesterPage } = await openApp(user, options);
    await requesterPage.getByText(/Dev, Anika/).waitFor();
    await captureState(requesterPage, 'home-pending');
    await pressButton(requesterPage, /^Pend/);
    await scrollToText(requesterPage, 'Harbour Bank');
    await captureState(requesterPage, 'detail-pending');

    const { page } = await openApp(await api.createAdmin(), options);
    await getQueueRow(page).click();
    await expect(getButton(page, /^(Approve|Aprobar)$/)).toBeEnabled();
    await captureState(page, 'review');

    await scrollToText(page, /^(What has changed|Qué ha cambiado)$/);
    await captureState(page, 'review-changes');

    await scrollToText(page, 'Elmfield School');
    await captureState(page, 'review-institutions');

    await pressButton(page, /^(Open full screen|Abrir a pantalla completa)$/);
    await expect(
      getVisibleText(page, /^(Page|Página) 1 (of|de) 2$/),
    ).toBeVisible();
    await captureState(page, 'viewer');

    await pressButton(page, /^(Back|Atrás|Close|Cerrar)$/);
    await pressButton(page, /^(Approve|Aprobar)$/);
    await captureState(page, 'approve');
  });

  test(`Institution’s keywords${suffix}`, async ({ api, openApp }) => {
    await api.createInstitution({
      name: 'Clifton Smiles',
      category: 'other',
      keywords: ['dentist', 'teeth'],
    });
    const { page } = await openApp(await api.createAdmin(), options);
    await openInstitutionsTab(page);
    await pressButton(page, /^Clifton Smiles/);
    await scrollToText(page, /^(Other words|Otras palabras)/);
    await captureScene(page, `admin-institution-keywords${suffix}`);
  });
}
