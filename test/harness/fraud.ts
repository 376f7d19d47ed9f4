import type { AdminInstitution } from '../../src/types/api';
import type { ApiDriver } from './api-driver';

export const clerkNote = 'Our customer still lives at 12 Mill Lane.';

/** Submits Maya Okafor's name, current address and account number from her account, and then from another. */
export async function submitImpersonation(
  api: ApiDriver,
  bank: AdminInstitution,
) {
  const content = {
    institutions: [bank],
    customerReferences: { [bank.id]: '00482211' },
  };
  const genuineRequest = await api.submitRequest(
    await api.createUser(),
    content,
  );
  const impostor = await api.createUser({ email: 'm.okafor@example.net' });
  const request = await api.submitRequest(impostor, {
    ...content,
    newAddress: {
      line1: '77 Dock Road',
      line2: null,
      city: 'Liverpool',
      region: '',
      postalCode: 'L3 4BQ',
      country: 'GB',
    },
  });
  return { genuineRequest, impostor, request };
}
