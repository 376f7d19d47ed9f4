import type { User, UserUpdate } from '../src/types/api';
import type { ApiStub, StubResponse } from './api-stub';
import { buildPage } from './factories';

/** Serves `/me` from a stored user that each `PATCH` changes. `patchResponse` replaces the success. */
export function serveProfile(
  api: ApiStub,
  user: User,
  patchResponse?: StubResponse,
) {
  const storedUser = { ...user };
  api.setResponse('GET /me', { body: storedUser });
  api.setResponse('GET /requests', { body: buildPage([]) });
  api.setResponse('PATCH /me', ({ body }) => {
    Object.assign(storedUser, body as UserUpdate);
    return patchResponse ?? { body: storedUser };
  });
  return storedUser;
}
