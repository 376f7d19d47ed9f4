import type { Session } from '../../src/types/api';
import { test } from '.';
import type { ApiDriver } from './api-driver';
import type { ServerDriver } from './server-driver';
import { startStack } from './stack';

/** `test` with a server that has a named operator and keeps documents for 90 days. */
export const operatorTest = test.extend({
  stack: [
    async ({ mailRetryDelays }, provide) => {
      const stack = await startStack(mailRetryDelays, {
        OPERATOR_NAME: 'Alder City Council',
        SUPPORT_EMAIL: 'help@alder.example',
        DOCUMENT_RETENTION_DAYS: '90',
      });
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],
});

/** Approves a request with its proof attached, and then erases the proof. */
export async function createErasedMove(
  api: ApiDriver,
  server: ServerDriver,
  requester: Session,
) {
  const request = await api.submitRequest(requester);
  await api.approveRequest(request, { attachDocuments: true });
  await api.waitForDelivery(request);
  await server.eraseExpiredDocuments();
  return request;
}
