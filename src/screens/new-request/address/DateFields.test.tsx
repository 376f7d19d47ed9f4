import { screen, userEvent } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import { buildDraft, getButton, renderForm } from '../../../../test/drafts';
import { getEndDateRange } from '../../../utils/calendar-date';

const api = setUpApiStub();
const { effectiveDate } = buildDraft();
const range = getEndDateRange(effectiveDate);

function renderStep(endDate: string) {
  return renderForm(api, buildDraft({ step: 'NewAddress', endDate }));
}

test('allows end dates from the next day to two years later, clamped to the end of February', () => {
  expect(getEndDateRange('2028-02-29')).toEqual({
    earliest: '2028-03-01',
    latest: '2030-02-28',
  });
});

test('adds an end date', async () => {
  const { getDraft } = await renderStep('');
  await userEvent.press(getButton(/Add an end date/));
  await userEvent.press(getButton(/^Use \d/));
  expect(getDraft().endDate).toBe(range.earliest);
});

test('removes the end date', async () => {
  const { getDraft } = await renderStep(range.latest);
  await userEvent.press(getButton('Remove end date'));
  expect(getDraft().endDate).toBe('');
});

test.each([
  [/after the day you move/, effectiveDate],
  [/within 2 years/, getEndDateRange(range.earliest).latest],
])('stays on the step with %s', async (message, endDate) => {
  await renderStep(endDate);
  await userEvent.press(getButton('Next'));
  expect(screen.getByText(message)).toBeVisible();
});

test('shows the end date on the Review step', async () => {
  await renderForm(api, buildDraft({ step: 'Review', endDate: range.latest }));
  expect(screen.getByText(/until\s\d+\s\w+\s\d{4}/)).toBeVisible();
});
