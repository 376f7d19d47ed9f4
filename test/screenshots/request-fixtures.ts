import type { Page } from '@playwright/test';
import type { ApiDriver, LaunchOptions } from '../harness';

export const longAddress = {
  line1:
    'Apartment 1407, The Old Biscuit Factory Residences, 221 Upper Wolverhampton Boulevard',
  line2: 'c/o Featherstonehaugh-Cholmondeley',
  city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
  region: '',
  postalCode: 'LL61 5UJ',
  country: 'GB',
};

export const displayVariants: Record<string, LaunchOptions> = {
  small: { isSmallPhone: true },
  spanish: { language: 'es' },
  'large-text': { fontScale: 2 },
};

export function createFourInstitutions(api: ApiDriver) {
  return Promise.all([
    api.createInstitution({ name: 'City Water', category: 'utility' }),
    api.createInstitution({ name: 'Fenwick Logistics', category: 'employer' }),
    api.createInstitution({ referenceLabel: 'Account number' }),
    api.createInstitution({ name: 'Northgate Insurance', category: 'insurer' }),
  ]);
}

/** Leaves the matching calls unanswered, so that the loading state stays on screen. */
export function stallResponses(page: Page, url: RegExp) {
  return page.route(url, () => {});
}

/** The app shows its generic error for this response, and Chromium logs no console error. */
export function failResponses(page: Page, url: RegExp) {
  return page.route(url, route => route.fulfill({ status: 400, body: '' }));
}
