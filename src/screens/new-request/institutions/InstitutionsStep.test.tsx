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
  buildNotification,
  buildRequest,
  newAddress,
} from '../../../../test/factories';
import type { Draft } from '../../../redux/draft/draft';
import type {
  Institution,
  NotificationStatus,
  RequestDetail,
} from '../../../types/api';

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

it('requires an institution', async () => {
  await renderStep({ institutions: [] });
  await userEvent.press(getButton('Next'));
  expect(screen.getByText('Choose at least one institution')).toBeVisible();
});

it('searches without regard to case, accents or apostrophes', async () => {
  await renderStep();
  await userEvent.paste(screen.getByRole('searchbox'), "l'EQUITE");
  expect(listShownNames()).toEqual([insurer.name]);
});

it.each([
  ['Insurers', insurer.name],
  ['Selected', harbourBank.name],
])('filters by "%s"', async (name, expectedName) => {
  await renderStep();
  await userEvent.press(screen.getByRole('radio', { name }));
  expect(listShownNames()).toEqual([expectedName]);
});

it('mounts only a window of 5,000 institutions', async () => {
  await renderStep({ institutions: [] }, buildInstitutions(5000));
  expect(listShownNames().length).toBeLessThan(50);
});

it('disables the other institutions once 20 are selected', async () => {
  const institutions = buildInstitutions(21);
  await renderStep({ institutions: institutions.slice(1) }, institutions);
  expect(screen.getByRole('checkbox', { name: 'Bank 0' })).toBeDisabled();
});

it('lets the user remove a deactivated institution when no other is active', async () => {
  const { getDraft } = await renderStep({}, []);
  await userEvent.press(screen.getByRole('checkbox', { name: 'Harbour Bank' }));
  expect(getDraft().institutions).toEqual([]);
});

it('stays on the step while a customer reference is too long', async () => {
  await renderStep({
    customerReferences: { [harbourBank.id]: '1'.repeat(65) },
  });
  await userEvent.press(getButton(/^Next/));
  expect(
    screen.getByText('Check your reference for Harbour Bank'),
  ).toBeVisible();
});

it('names the customer reference as the institution does', async () => {
  const clinic = buildInstitution({
    name: 'Clinic',
    referenceLabel: 'NHS number',
  });
  await renderStep({ institutions: [clinic] }, [clinic]);
  expect(getButton('Add NHS number for Clinic')).toBeVisible();
});

/** Serves the detail of `request`, with one email for each of its institutions. */
function serveApprovedRequest(
  request: RequestDetail,
  status: NotificationStatus = 'sent',
) {
  const notifications = request.institutionIds.map(institutionId =>
    buildNotification({ institutionId, status }),
  );
  api.setResponse(`GET /requests/${request.id}`, {
    body: { ...request, notifications },
  });
}

test.each<[string, NotificationStatus, Partial<Draft>, number]>([
  ['after its email was sent', 'sent', {}, 1],
  ['not if its email failed', 'failed', {}, 0],
  [
    'not once the address is edited',
    'sent',
    { newAddress: { ...buildDraft().newAddress, line1: '7 Canal Walk' } },
    0,
  ],
])(
  'marks an institution as told in a copy: %s',
  async (_name, status, overrides, expectedCount) => {
    const source = buildRequest({
      status: 'approved',
      institutions: [insurer],
    });
    serveApprovedRequest(source, status);
    const draft = buildDraft({
      step: 'ChooseInstitutions',
      origin: { kind: 'copy', sourceRequestId: source.id },
      ...overrides,
    });
    await renderForm(api, draft, {
      institutions: [harbourBank, insurer],
      requests: [source],
    });
    expect(screen.queryAllByText(/Already told/)).toHaveLength(expectedCount);
  },
);

describe('after a move that took two requests', () => {
  const school = buildInstitution({ name: 'Oak School' });
  const requests = [
    buildRequest({
      status: 'approved',
      institutions: [insurer],
      customerReferences: { [insurer.id]: 'P-2' },
    }),
    buildRequest({ status: 'withdrawn', institutions: [school] }),
    buildRequest({
      status: 'approved',
      institutions: [harbourBank, insurer],
      customerReferences: { [harbourBank.id]: 'B-1', [insurer.id]: 'P-1' },
    }),
    buildRequest({
      status: 'approved',
      institutions: [school],
      newAddress: { ...newAddress, line1: '7 Canal Walk' },
    }),
  ];

  function renderWithHistory(origin: Draft['origin']) {
    return renderForm(
      api,
      buildDraft({ step: 'ChooseInstitutions', institutions: [], origin }),
      {
        institutions: [harbourBank, insurer, school],
        lastApprovedRequest: requests[0],
        requests,
      },
    );
  }

  it('selects the institutions of both, with their latest references', async () => {
    const { getDraft } = await renderWithHistory({ kind: 'new' });
    await userEvent.press(getButton('Select all'));
    expect(getDraft()).toMatchObject({
      institutions: [harbourBank, insurer],
      customerReferences: { [harbourBank.id]: 'B-1', [insurer.id]: 'P-2' },
    });
  });

  it('marks the institutions of both as told in a copy', async () => {
    requests.forEach(request => serveApprovedRequest(request));
    await renderWithHistory({ kind: 'copy', sourceRequestId: requests[0].id });
    expect(screen.getAllByText(/Already told/)).toHaveLength(2);
  });
});
