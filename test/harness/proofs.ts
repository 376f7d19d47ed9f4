import type { ServerDriver } from './server-driver';

/** Returns the sample bill for Flat 8. The default new address is Flat 2 of the same house. */
export function createOtherFlatBill(server: ServerDriver) {
  return server.createBill({
    name: 'energy-bill.pdf',
    addressLines: ['Flat 8', '48 Alder Grove', 'Bristol BS6 5QT'],
  });
}
