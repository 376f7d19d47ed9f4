import { screen, userEvent } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildDraft,
  draftId,
  getButton,
  harbourBank,
  renderForm,
} from '../../../../test/drafts';
import { buildInstitution, buildRequest } from '../../../../test/factories';
import type { Draft } from '../../../redux/draft/draft';
import { createMember } from '../../../redux/draft/household';
import { themes } from '../../../themes';
import type { Request } from '../../../types/api';

const api = setUpApiStub();
const school = buildInstitution({
  name: 'Elmfield School',
  category: 'school',
});
const institutions = [harbourBank, school];
const dev = { ...createMember('Dev Okafor'), institutionIds: [harbourBank.id] };
const anika = {
  fullName: 'Anika Okafor',
  institutionIds: [school.id],
  customerReferences: { [school.id]: '4471' },
};
const family = {
  institutions,
  customerReferences: { [harbourBank.id]: '12345678' },
  householdMembers: [dev, anika],
  householdOnlyInstitutionIds: [school.id],
};

function renderStep(overrides: Partial<Draft>, lastRequest?: Request) {
  return renderForm(
    api,
    buildDraft({ step: 'ChooseInstitutions', ...overrides }),
    {
      institutions,
      lastApprovedRequest: lastRequest,
      requests: lastRequest ? [lastRequest] : [],
    },
  );
}

function getCheckbox(name: string | RegExp) {
  return screen.getByRole('checkbox', { name });
}

describe('household sheet', () => {
  async function addMember(name: string) {
    await userEvent.press(getButton('Add people moving with you'));
    await userEvent.paste(screen.getByLabelText('Full name of person 1'), name);
    await userEvent.press(getButton('Done'));
  }

  test('adds a member', async () => {
    await renderStep({});
    await addMember('Dev Okafor');
    expect(screen.getByText('You and Dev')).toBeVisible();
  });

  test('drops a row that was left blank', async () => {
    const { getDraft } = await renderStep({});
    await addMember(' ');
    expect(getDraft().householdMembers).toEqual([]);
  });

  test.each([
    ['maya  OKAFOR', /already has this name/],
    ['a'.repeat(121), /Use 120 characters or fewer/],
  ])('stays open with the error of "%s"', async (name, message) => {
    await renderStep({});
    await addMember(name);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('outlines an invalid name', async () => {
    await renderStep({});
    await addMember('Maya Okafor');
    expect(screen.getByLabelText('Full name of person 1')).toHaveStyle({
      borderColor: themes.light.tones.danger.text,
    });
  });

  test('numbers each blank row’s Remove button by its own position', async () => {
    await renderStep({});
    await userEvent.press(getButton('Add people moving with you'));
    await userEvent.press(getButton('Add a person'));
    expect(getButton('Remove Person 2')).toBeVisible();
  });

  test('offers no eighth member', async () => {
    await renderStep({ householdMembers: [...'ABCDEFG'].map(createMember) });
    await userEvent.press(getButton('Change who is moving'));
    expect(screen.queryByRole('button', { name: 'Add a person' })).toBeNull();
  });

  test('does not make the requester the customer in place of a removed member', async () => {
    await renderStep({ ...family, householdMembers: [anika] });
    await userEvent.press(getButton('Change who is moving'));
    await userEvent.press(getButton('Remove Anika'));
    await userEvent.press(getButton('Done'));
    expect(getCheckbox('You at Elmfield School')).not.toBeChecked();
  });
});

describe('institution picker', () => {
  const lastRequest = buildRequest({ ...family, status: 'approved' });

  test('requires no customer choice without a household', async () => {
    await renderStep({ institutions: [] });
    await userEvent.press(getCheckbox('Elmfield School'));
    await userEvent.press(getButton(/^Next/));
    expect(screen.getByText('Step 4 of 5')).toBeVisible();
  });

  test('requires a customer choice for a household’s school', async () => {
    await renderStep({ householdMembers: [createMember('Anika Okafor')] });
    await userEvent.press(getCheckbox('Elmfield School'));
    await userEvent.press(getButton(/^Next/));
    expect(
      screen.getByText('Choose who is the customer at Elmfield School'),
    ).toBeVisible();
  });

  test('stores a reference for one member at one institution', async () => {
    const { getDraft } = await renderStep(family);
    await userEvent.press(
      getButton('Add Dev’s account number for Harbour Bank'),
    );
    await userEvent.paste(
      screen.getByLabelText('Dev’s account number for Harbour Bank'),
      'D-7',
    );
    expect(getDraft().householdMembers).toEqual([
      { ...dev, customerReferences: { [harbourBank.id]: 'D-7' } },
      anika,
    ]);
  });

  test('stays on the step while a member’s reference is too long', async () => {
    const customerReferences = { [school.id]: '1'.repeat(65) };
    await renderStep({
      ...family,
      householdMembers: [{ ...anika, customerReferences }],
    });
    await userEvent.press(getButton(/^Next/));
    expect(screen.getByText(/Check your reference for Elmfield/)).toBeVisible();
  });

  test('tells a household that an unlisted institution’s notice names only the requester', async () => {
    await renderStep({ ...family, unlistedInstitutionNames: ['Alder Gym'] });
    expect(screen.getByText(/^These notices name only you/)).toBeVisible();
  });

  test('shows full names for members who share a first name', async () => {
    await renderStep({
      householdMembers: ['Dev Shah', 'Dev Rao'].map(createMember),
    });
    expect(screen.getByText('You, Dev Shah and Dev Rao')).toBeVisible();
  });

  test('prefills the household of the last request', async () => {
    await renderStep({ institutions: [], isHouseholdSet: false }, lastRequest);
    expect(screen.getByText('You, Dev and Anika')).toBeVisible();
  });

  test('does not prefill a household that the user removed', async () => {
    const { getDraft } = await renderStep(
      { isHouseholdSet: true },
      lastRequest,
    );
    expect(getDraft().householdMembers).toEqual([]);
  });

  test('selects the suggested institutions with their customers and references', async () => {
    const { getDraft } = await renderStep(
      { institutions: [], isHouseholdSet: false },
      lastRequest,
    );
    await userEvent.press(getButton('Select all'));
    expect(getDraft()).toMatchObject(family);
  });
});

test('allows a member’s name in the proof guidance', async () => {
  await renderStep({ ...family, step: 'Documents', documents: [] });
  expect(screen.getByText(/or that of someone moving with you/)).toBeVisible();
});

describe('Review step', () => {
  const review: Partial<Draft> = { ...family, step: 'Review' };

  test('shows each institution’s people and references', async () => {
    await renderStep(review);
    expect(screen.getByText('You: 12345678 · Dev: no number')).toBeVisible();
    expect(screen.getByText('Anika: 4471')).toBeVisible();
  });

  test('previews a notice that names only its own people, and who submitted it', async () => {
    await renderStep(review);
    await userEvent.press(getButton('See what they will receive'));
    await userEvent.press(screen.getByRole('radio', { name: school.name }));
    expect(
      screen.getByText('Change of address: Anika Okafor'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Maya Okafor, who declared/)).toBeOnTheScreen();
  });

  test('lets a correction remove a member who has the requester’s name', async () => {
    const { getDraft } = await renderStep({
      step: 'Review',
      moveLink: { kind: 'correction', requestId: buildRequest().id },
      householdMembers: [createMember('Maya Okafor')],
    });
    await userEvent.press(getButton('Change who is moving'));
    await userEvent.press(getButton('Remove Maya'));
    expect(getDraft().householdMembers).toEqual([]);
  });

  test('sends nothing without the declaration', async () => {
    await renderStep(review);
    await userEvent.press(getButton('Submit request'));
    expect(screen.getByText(/Confirm that you may act/)).toBeVisible();
    expect(api.listCalls('POST /requests')).toEqual([]);
  });

  test('sends the household after the declaration', async () => {
    api.setResponse('POST /requests', { body: buildRequest({ id: draftId }) });
    await renderStep(review);
    await userEvent.press(
      getCheckbox('I declare that I may act for Dev Okafor and Anika Okafor'),
    );
    await userEvent.press(getButton('Submit request'));
    await screen.findByText('Request submitted');
    expect(api.listCalls('POST /requests')[0].body).toMatchObject({
      householdMembers: [dev, anika],
      householdOnlyInstitutionIds: [school.id],
    });
  });

  test.each([
    ['householdMembers.1.fullName', 'duplicate', /^Anika Okafor: Someone here/],
    [
      `householdMembers.1.customerReferences.${school.id}`,
      'too_long',
      /^Elmfield School, Anika Okafor: This is too long/,
    ],
    [
      `householdOnlyInstitutionIds.${school.id}`,
      'required',
      /^Elmfield School: Choose who/,
    ],
    ['unlistedInstitutionNames.0', 'duplicate', /^Alder Gym: This is already/],
    ['endDate', 'too_late', /within 2 years/],
  ])(
    'names the cause of an error in %s, and keeps the draft',
    async (path, code, message) => {
      api.setResponse('POST /requests', {
        status: 422,
        body: { code: 'validation_failed', fieldErrors: { [path]: code } },
      });
      const { getDraft } = await renderStep({
        ...review,
        isAuthorityDeclared: true,
        unlistedInstitutionNames: ['Alder Gym'],
      });
      await userEvent.press(getButton('Submit request'));
      expect(await screen.findByText(message)).toBeVisible();
      expect(screen.getByText(/Some details need correcting/)).toBeVisible();
      expect(getDraft()).toMatchObject(family);
    },
  );
});
