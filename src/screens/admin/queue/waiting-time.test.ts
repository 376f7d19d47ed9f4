import { getWaitingTime } from './waiting-time';

const submittedAt = '2027-01-09T09:00:00Z';

test.each([
  ['2027-01-10T09:00:00Z', false],
  ['2027-01-10T09:00:01Z', true],
])('is overdue only past 24 hours: at %s, %s', (currentTime, isOverdue) => {
  expect(
    getWaitingTime({ status: 'pending', submittedAt }, Date.parse(currentTime)),
  ).toMatchObject({ isOverdue });
});

test('returns no waiting time for a decided request', () => {
  expect(
    getWaitingTime({ status: 'approved', submittedAt }, Date.now()),
  ).toBeUndefined();
});
