import { buildRequest } from '../../../test/factories';
import type { Request } from '../../types/api';
import { toLocalNoon } from '../../utils/calendar-date';
import { findMoveToReverse } from './move-back';

const move = buildRequest({
  status: 'approved',
  effectiveDate: '2027-02-01',
  endDate: '2027-08-01',
});

const isOffered = (requests: Request[], today = '2027-07-20') =>
  findMoveToReverse(requests, toLocalNoon(today))?.move === requests.at(-1);

test.each([
  ['2027-07-01', false],
  ['2027-07-02', true],
  ['2027-10-30', true],
  ['2027-10-31', false],
])(
  'on %s, the offer for a move that ends on 1 August is %s',
  (today, expected) => {
    expect(isOffered([move], today)).toBe(expected);
  },
);

test.each<[string, Partial<Request>]>([
  ['is permanent', { endDate: undefined }],
  ['has not started', { effectiveDate: '2027-07-21' }],
  ['is cancelled', { cancelledAt: '2027-03-01T09:00:00Z' }],
])('offers nothing for a move that %s', (_, overrides) => {
  expect(isOffered([{ ...move, ...overrides }])).toBe(false);
});

test.each([
  ['pending', false],
  ['rejected', false],
  ['approved', false],
  ['withdrawn', true],
] as const)(
  'with a later move that is %s, the offer is %s',
  (status, expected) => {
    expect(isOffered([buildRequest({ status }), move])).toBe(expected);
  },
);
