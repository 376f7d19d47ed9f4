import type { Route } from '@playwright/test';
import { captureScene, expect, test } from '../harness';
import { FormDriver } from '../harness/form-driver';

test.beforeEach(({ api }) => api.createInstitution());

test('documents', async ({ api, server, openApp }) => {
  const form = new FormDriver(await openApp(await api.createUser()));
  const { page } = form;
  await form.advanceToDocuments();
  await captureScene(page, 'form-documents-empty');

  await form.addFile(await server.createBill({ paddingBytes: 2_000_000 }));
  await expect(page.getByTestId('document-preview')).toBeVisible();
  const heldUpload = new Promise<Route>(resolve => {
    page.route('**/documents', resolve, { times: 1 });
  });
  await form.addFile(await server.createBill({ name: 'a.jpg' }), 'Take photo');
  await expect(form.getText('Check your photo')).toBeVisible();
  await captureScene(page, 'form-photo-check');

  await form.getButton('Use this photo').click();
  await form.addFile({
    name: 'lease-scan.png',
    mimeType: 'image/png',
    buffer: Buffer.alloc(13_000_000),
  });
  await expect(form.getText('File over 10 MB')).toBeVisible();
  await captureScene(page, 'form-documents-uploading');

  await (await heldUpload).abort();
  await form.getButton('Dismiss').click();
  await expect(form.getText('The upload was interrupted')).toBeVisible();
  await captureScene(page, 'form-documents-failed');

  await form.getButton('Upload Photo 1.jpg again').click();
  await expect(form.getText(/^Uploaded/)).toHaveCount(2);
  await form.app.setDeviceState({ isOnline: false });
  await form.addFile(await server.createBill({ name: 'energy-bill.png' }));
  await expect(form.getText('3 of 3 files')).toBeVisible();
  await captureScene(page, 'form-documents-full-offline');
});

test('refused documents', async ({ api, server, openApp }) => {
  const form = new FormDriver(await openApp(await api.createUser()));
  const { page } = form;
  await form.advanceToDocuments();
  await form.addFile({
    name: 'tenancy.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Tenancy agreement'),
  });
  await expect(form.getText('We can’t use this type of file')).toBeVisible();
  await captureScene(page, 'form-documents-wrong-type');

  await page.route('**/documents', route =>
    route.fulfill({ status: 422, json: { code: 'file_password_protected' } }),
  );
  await form.addFile(await server.createBill({ name: 'statement.pdf' }));
  await expect(form.getText('This PDF needs a password')).toBeVisible();
  await captureScene(page, 'form-documents-password');
});

test('denied permissions', async ({ api, openApp }) => {
  const form = new FormDriver(
    await openApp(await api.createUser(), {
      device: { cameraPermission: 'denied', photosPermission: 'denied' },
    }),
  );
  await form.advanceToDocuments();
  await expect(form.getText('Camera access is off')).toBeVisible();
  await captureScene(form.page, 'form-documents-camera-denied');

  await form.getButton('Photos').click();
  await expect(form.getText('Photo access is off')).toBeVisible();
  await captureScene(form.page, 'form-documents-photos-denied');
});
