import type { Route } from '@playwright/test';
import { currentAddress, newAddress } from '../factories';
import { captureScene, expect, test } from '../harness';
import { FormDriver } from '../harness/form-driver';

test('current address', async ({ api, openApp }) => {
  const form = new FormDriver(await openApp(await api.createUser()));
  const { page } = form;
  await form.openForm();
  await expect(form.getField('Postcode')).toBeVisible();
  await captureScene(page, 'form-current-address');

  await form.pressNext();
  await expect(form.getText(/^Enter the /)).toHaveCount(3);
  await captureScene(page, 'form-current-address-errors');

  await form.getButton(/^Country,/).click();
  await captureScene(page, 'form-country-list');
  await page.getByRole('searchbox').fill('united');
  await captureScene(page, 'form-country-search');
});

test('addresses in other countries', async ({ api, openApp }) => {
  const form = new FormDriver(await openApp(await api.createUser()));
  const { page } = form;
  await form.openForm();
  await form.chooseOption('Country', 'United States');
  await form.getField('ZIP code').fill('9501');
  await form.getField('Address line 1').fill('100 Example Avenue');
  await form.getField('City').fill('Cupertino');
  await expect(form.getText('Mail there usually needs this')).toBeVisible();
  await captureScene(page, 'form-address-missing-state');
  await form.chooseOption('State', 'California');
  await captureScene(page, 'form-address-postal-hint');

  await form.chooseOption('Country', 'Qatar');
  await form.getField('Address line 1').fill('Villa 12, Street 840');
  await form.getField('City').fill('Doha');
  await captureScene(page, 'form-address-unexpected-postal-code');
  await form.getButton('I don’t have one').click();
  await captureScene(page, 'form-address-no-postal-code');

  await form.chooseOption('Country', 'Ireland');
  await expect(form.getButton('I don’t have one')).toBeVisible();
  await captureScene(page, 'form-address-optional-postal-code');

  await form.chooseOption('Country', 'Japan');
  await form.getButton(/^Prefecture,/).click();
  await captureScene(page, 'form-region-list');
});

test('new address', async ({ api, openApp }) => {
  const form = new FormDriver(await openApp(await api.createUser()));
  const { page } = form;
  await form.advanceToNewAddress();
  await form.fillAddress(currentAddress);
  await expect(form.getButton('Next')).toBeDisabled();
  await captureScene(page, 'form-new-address-same');

  await form.fillAddress(newAddress);
  await form.getButton(/^Use this address from/).click();
  await captureScene(page, 'form-date-picker');
  await page.keyboard.press('Escape');
  await form.chooseDate();
  await captureScene(page, 'form-new-address');
});

test('prefilled while another request is open', async ({ api, openApp }) => {
  const user = await api.createUser();
  await api.approveRequest(await api.submitRequest(user));
  await api.submitRequest(user);
  const form = new FormDriver(await openApp(user));
  await form.openForm();
  await expect(form.getText('Filled in from')).toBeVisible();
  await captureScene(form.page, 'form-current-address-prefilled');
});

test('address formats loading and failed', async ({ api, openApp }) => {
  const form = new FormDriver(await openApp(await api.createUser()));
  const { page } = form;
  const route = new Promise<Route>(resolve => {
    page.route('**/address-formats', resolve);
  });
  await form.openForm();
  const pendingRoute = await route;
  await captureScene(page, 'form-address-loading');

  await pendingRoute.abort();
  await expect(form.getButton('Try again')).toBeVisible();
  await captureScene(page, 'form-address-failed');
});

test('right-to-left address, and one without its state', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  const request = await api.submitRequest(user, {
    currentAddress: {
      ...currentAddress,
      city: 'Cupertino',
      postalCode: '95014',
      country: 'US',
    },
    newAddress: {
      line1: 'خیابان نمونه ۱۲',
      line2: null,
      city: 'تهران',
      region: '',
      postalCode: '11936-54321',
      country: 'IR',
    },
  });
  await api.rejectRequest(request, { rejectReason: 'other' });
  const form = new FormDriver(await openApp(user));
  await expect(form.getText(/^Iran$/)).toBeVisible();
  await captureScene(form.page, 'home-right-to-left');

  await form.getButton(/^Rejected/).click();
  await form.getButton('Edit and resubmit').click();
  await expect(form.getText('Your current address has no state')).toBeVisible();
  await captureScene(form.page, 'form-review-address-warnings');
});
