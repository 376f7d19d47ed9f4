import { screen, userEvent } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildDraft,
  getButton,
  harbourBank,
  renderForm,
} from '../../../../test/drafts';
import {
  buildInstitution,
  buildMoveNotification,
  buildRequest,
} from '../../../../test/factories';
import type { Draft } from '../../../redux/draft/draft';
import type { Institution } from '../../../types/api';

const api = setUpApiStub();
const insurer = buildInstitution({ name: 'L’Équité', category: 'insurer' });

function renderStep(
  overrides: Partial<Draft> = {},
  institutions: Institution[] = [harbourBank, insurer],
) {
  const draft = buildDraft({ step: 'ChooseInstitutions', ...overrides });
  return renderForm(api, draft, { institutions });
}

function buildInstitutions(count: number): Institution[] {
  return Array.from({ length: count }, (_, index) =>
    buildInstitution({ name: `Bank ${index}` }),
  );
}

function listShownNames(): string[] {
  return screen
    .getAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);
}

test('requires an institution', async () => {
  await renderStep({ institutions: [] });
  await userEvent.press(getButton('Next'));
  expect(screen.getByText('Choose at least one institution')).toBeVisible();
});

test('searches without regard to case, accents or apostrophes', async () => {
  await renderStep();
  await userEvent.paste(screen.getByRole('searchbox'), "l'EQUITE");
  expect(listShownNames()).toEqual([insurer.name]);
});

test.each([
  ['Insurers', insurer.name],
  ['Selected', harbourBank.name],
])('filters by "%s"', async (name, expectedName) => {
  await renderStep();
  await userEvent.press(screen.getByRole('radio', { name }));
  expect(listShownNames()).toEqual([expectedName]);
});

test('mounts only a window of 5,000 institutions', async () => {
  await renderStep({ institutions: [] }, buildInstitutions(5000));
  expect(listShownNames().length).toBeLessThan(50);
});

test('disables the other institutions once 20 are selected', async () => {
  const institutions = buildInstitutions(21);
  await renderStep({ institutions: institutions.slice(1) }, institutions);
  expect(screen.getByRole('checkbox', { name: 'Bank 0' })).toBeDisabled();
});

test('lets the user remove a deactivated institution when no other is active', async () => {
  const { getDraft } = await renderStep({}, []);
  await userEvent.press(screen.getByRole('checkbox', { name: 'Harbour Bank' }));
  expect(getDraft().institutions).toEqual([]);
});

test('stays on the step while a customer reference is too long', async () => {
  await renderStep({
    customerReferences: { [harbourBank.id]: '1'.repeat(65) },
  });
  await userEvent.press(getButton(/^Next/));
  expect(
    screen.getByText('Check your reference for Harbour Bank'),
  ).toBeVisible();
});

test('names the customer reference as the institution does', async () => {
  const clinic = buildInstitution({
    name: 'Clinic',
    referenceLabel: 'NHS number',
  });
  await renderStep({ institutions: [clinic] }, [clinic]);
  expect(getButton('Add NHS number for Clinic')).toBeVisible();
});

describe('after a move that took two requests', () => {
  const school = buildInstitution({ name: 'Oak School' });
  const moveId = crypto.randomUUID();
  const requests = [
    buildRequest({
      status: 'approved',
      moveId,
      institutions: [insurer],
      customerReferences: { [insurer.id]: 'P-2' },
    }),
    buildRequest({ status: 'withdrawn', institutions: [school] }),
    buildRequest({
      status: 'approved',
      moveId,
      institutions: [harbourBank, insurer],
      customerReferences: { [harbourBank.id]: 'B-1', [insurer.id]: 'P-1' },
    }),
    buildRequest({
      status: 'approved',
      institutions: [school],
    }),
  ];

  function renderWithHistory() {
    return renderForm(
      api,
      buildDraft({ step: 'ChooseInstitutions', institutions: [] }),
      {
        institutions: [harbourBank, insurer, school],
        lastApprovedRequest: requests[0],
        requests,
      },
    );
  }

  test('selects the institutions of both, with their latest references', async () => {
    const { getDraft } = await renderWithHistory();
    await userEvent.press(getButton('Select all'));
    expect(getDraft()).toMatchObject({
      institutions: [harbourBank, insurer],
      customerReferences: { [harbourBank.id]: 'B-1', [insurer.id]: 'P-2' },
    });
  });

  test('offers the reference that was fixed and resent', async () => {
    const notice = buildMoveNotification({
      institutionId: harbourBank.id,
      customerReference: 'B-2',
    });
    api.setResponse(`GET /requests/${requests[0].id}`, {
      body: { ...requests[0], moveNotifications: [notice] },
    });
    const { getDraft } = await renderWithHistory();
    await userEvent.press(getButton('Select all'));
    expect(getDraft().customerReferences[harbourBank.id]).toBe('B-2');
  });
});
