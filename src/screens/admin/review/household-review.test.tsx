import { screen, userEvent } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildDocument,
  buildRequest,
  buildReview,
} from '../../../../test/factories';
import { bank, householdContent } from '../../../../test/household';
import { pressButton, renderReview } from '../../../../test/review-screen';

const api = setUpApiStub();

test('shows the household, its end date and each institution’s people', async () => {
  await renderReview(api, householdContent);
  expect(screen.getByText('With Dev Shah and Anika Shah')).toBeVisible();
  expect(screen.getByText('Temporary, 1 Feb 2027 to 1 Aug 2027')).toBeVisible();
  expect(
    screen.getByText('Anika Shah · Student number: SCHOOL-ANIKA'),
  ).toBeVisible();
  expect(screen.getByText('Alder Gym')).toBeVisible();
});

test('pins the household’s names in the viewer', async () => {
  const { navigation } = await renderReview(api, {
    ...householdContent,
    documents: [buildDocument({ previewStatus: 'failed' })],
  });
  await pressButton('Open full screen');
  expect(navigation.getCurrentRoute()?.params).toMatchObject({
    pinned: { memberNames: ['Dev Shah', 'Anika Shah'] },
  });
});

test('says before approval who is moving, until when, and who gets no email', async () => {
  await renderReview(api, householdContent);
  await pressButton('Approve');
  expect(
    screen.getByText('Approve and email 2 institutions?'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(
      /^Maya Okafor, Dev Shah and Anika Shah live at .* to 1 Aug 2027/,
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Alder Gym isn’t listed/)).toBeOnTheScreen();
});

test('warns that attached documents show their names to every institution', async () => {
  await renderReview(api, {
    ...householdContent,
    review: buildReview({ attachmentState: 'available' }),
  });
  await pressButton('Approve');
  await userEvent.press(
    screen.getByRole('checkbox', { name: 'Attach documents' }),
  );
  expect(
    screen.getByText(/^Every institution will see the names/),
  ).toBeOnTheScreen();
});

test('does not attribute a household’s similar request to the requester', async () => {
  await renderReview(api, {
    ...householdContent,
    review: buildReview({
      warnings: [
        { code: 'similar_request', requestId: '2', referenceCode: 'RA-2' },
      ],
    }),
  });
  expect(screen.getByText(/used one of these names/)).toBeVisible();
});

test('shows the end date and the members that a correction adds', async () => {
  await renderReview(api, {
    ...householdContent,
    correctsRequestId: '2',
    review: buildReview({ correctedRequest: buildRequest() }),
  });
  expect(
    screen.getByLabelText(
      'End date: was None (permanent), and is now 1 Aug 2027',
    ),
  ).toBeVisible();
  expect(
    screen.getByLabelText(
      'Household: was Nobody else, and is now Anika Shah, Dev Shah',
    ),
  ).toBeVisible();
});

test.each([
  'The end date was 1 Jul 2027',
  'Added to the household: Anika Shah',
  'Removed from the household: Ravi Shah',
  'Added Alder Gym (not listed)',
  'Removed Mill Library (not listed)',
  'Harbour Bank was for Maya Okafor (BANK-MAYA), Dev Shah (OLD), and is now for Maya Okafor (BANK-MAYA), Dev Shah',
])('lists the change "%s" of a resubmission', async expectedText => {
  const previousVersion = buildRequest({
    ...householdContent,
    institutions: [bank],
    endDate: '2027-07-01',
    householdMembers: [
      {
        fullName: 'Dev Shah',
        institutionIds: [bank.id],
        customerReferences: { [bank.id]: 'OLD' },
      },
      { fullName: 'Ravi Shah', institutionIds: [] },
    ],
    unlistedInstitutionNames: ['Mill Library'],
  });
  await renderReview(api, {
    ...householdContent,
    version: 2,
    earlierVersions: [previousVersion],
  });
  expect(screen.getByText(expectedText)).toBeVisible();
});
