import type { ApiClient } from '../services/api/api-client';
import type { Services } from '../services/services';

/** The third argument of every thunk. */
export interface ThunkExtra {
  services: Services;
  client: ApiClient;
}
