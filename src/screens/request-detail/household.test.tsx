import { screen, userEvent } from '@testing-library/react-native';
import { setUpApiStub } from '../../../test/api-stub';
import { buildMoveNotification, buildRequest } from '../../../test/factories';
import { householdContent } from '../../../test/household';
import { pressButton, setUpRequestDetail } from '../../../test/request-detail';
import type { MoveNotification } from '../../types/api';

const api = setUpApiStub();
const { serveRequest, renderDetail } = setUpRequestDetail(api);
const maya = {
  fullName: 'Maya Okafor',
  isRequester: true,
  customerReference: 'BANK-MAYA',
};
const dev = {
  fullName: 'Dev Shah',
  isRequester: false,
  customerReference: 'BANK-DVE',
};
const notFound = buildMoveNotification({
  id: 'n1',
  progress: 'needs_you',
  institutionResponse: 'customer_not_found',
  respondedAt: '2027-01-11T09:00:00Z',
  people: [maya, dev],
});

const buildMove = (overrides: Partial<MoveNotification> = {}) => ({
  ...householdContent,
  status: 'approved' as const,
  moveNotifications: [{ ...notFound, ...overrides }],
});

test('lists each institution’s own people and references before approval', async () => {
  await renderDetail(householdContent);
  expect(
    screen.getByText('Maya Okafor · Account number: BANK-MAYA\nDev Shah'),
  ).toBeVisible();
  expect(
    screen.getByText('Anika Shah · Student number: SCHOOL-ANIKA'),
  ).toBeVisible();
  expect(screen.getByText('Alder Gym')).toBeVisible();
});

test('shows the household and the end date of an approved move', async () => {
  await renderDetail(buildMove());
  expect(screen.getByText('With Dev Shah and Anika Shah')).toBeVisible();
  expect(
    screen.getByText('Temporary, from 1 Feb 2027 to 1 Aug 2027'),
  ).toBeVisible();
});

test('shows the household and the end date of an earlier version', async () => {
  await renderDetail({
    version: 2,
    earlierVersions: [buildRequest(householdContent)],
  });
  expect(screen.getByText('With Dev Shah and Anika Shah')).toBeVisible();
  expect(screen.getByText(/1\sAug\s2027/)).toBeVisible();
});

test('says whom a waiting notice names', async () => {
  await renderDetail(
    buildMove({ progress: 'waiting', institutionResponse: null }),
  );
  expect(screen.getByText(/^For you and Dev/)).toBeVisible();
});

test('names the member whom an institution could not find', async () => {
  await renderDetail(buildMove({ people: [dev] }));
  expect(screen.getByText(/^Couldn’t find Dev Shah/)).toBeVisible();
});

test('Share a notice names the household and the end date, without references', async () => {
  const { device } = await renderDetail(buildMove());
  await pressButton('Change this move');
  await pressButton('Share a notice');
  const shared = JSON.stringify(device.getState().sharedContents);
  expect(shared).toContain('Moving with me: Dev Shah and Anika Shah.');
  expect(shared).toContain('ends on Sun, 1 August 2027');
  expect(shared).not.toContain('BANK-');
});

describe('Fix and resend', () => {
  const route = 'POST /notifications/n1/reissue';
  const fixedPeople = [maya, { ...dev, customerReference: 'BANK-DEV' }];

  async function resendMemberReference(text: string) {
    await pressButton('Fix and resend: Harbour Bank');
    const field = screen.getByLabelText('Dev Shah · Account number');
    await userEvent.clear(field);
    await userEvent.paste(field, text);
    await pressButton('Resend to Harbour Bank');
  }

  beforeEach(() => renderDetail(buildMove()));

  test('sends only the reference that changed', async () => {
    api.setResponse(route, { body: { ...notFound, people: fixedPeople } });
    await resendMemberReference(' BANK-DEV ');
    expect(await screen.findByText(/A new notice is on its way/)).toBeVisible();
    expect(api.listCalls(route)[0].body).toEqual({
      householdMembers: [
        { fullName: 'Dev Shah', customerReference: 'BANK-DEV' },
      ],
    });
  });

  test.each([
    ['unchanged', 'BANK-DVE'],
    ['removed', ' '],
    ['too long', '1'.repeat(65)],
  ])('rejects a reference that is %s without a call', async (_, text) => {
    await resendMemberReference(text);
    expect(screen.getByRole('alert')).toBeVisible();
    expect(api.listCalls(route)).toEqual([]);
  });

  test('succeeds when a call whose response was lost has been applied', async () => {
    api.setResponse(route, { isLost: true });
    serveRequest(buildMove({ people: fixedPeople }));
    await resendMemberReference('BANK-DEV');
    expect(await screen.findByText(/A new notice is on its way/)).toBeVisible();
  });

  test('shows no success when a call whose response was lost has not been applied', async () => {
    api.setResponse(route, { isLost: true });
    await resendMemberReference('BANK-DEV');
    expect(await screen.findByText(/can’t tell yet/)).toBeVisible();
  });
});
