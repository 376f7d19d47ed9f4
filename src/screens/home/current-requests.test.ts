import { buildRequest } from '../../../test/factories';
import type { RequestDetail } from '../../types/api';
import { listCurrentRequests } from './current-requests';

const first = buildRequest({
  id: 'first',
  moveId: 'first',
  status: 'approved',
});

test.each<[Partial<RequestDetail>, string[]]>([
  [{ moveId: 'first', status: 'pending' }, ['first', 'latest']],
  [{ moveId: 'first', status: 'rejected' }, ['latest', 'first']],
  [{ moveId: 'first', status: 'withdrawn' }, ['first']],
  [{ moveId: 'first', status: 'approved' }, ['latest']],
  [{ status: 'pending' }, ['latest']],
  [{ status: 'withdrawn' }, ['first']],
  [{ status: 'approved', cancelledAt: '2027-01-11T09:00:00Z' }, ['first']],
])(
  'after an approval, the request %j gives the cards %j',
  (latest, expectedIds) => {
    const requests = [buildRequest({ id: 'latest', ...latest }), first];
    expect(listCurrentRequests(requests).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  },
);
