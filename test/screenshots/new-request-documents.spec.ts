import type { Page } from '@playwright/test';
import { captureScene, expect, test } from '../harness';
import { FormDriver } from '../harness/form-driver';

/** Returns a function that sets the connection of `page`. A throughput of -1 has no limit. */
async function controlConnection(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  return ({ offline = false, uploadThroughput = -1 }) =>
    session.send('Network.emulateNetworkConditions', {
      offline,
      uploadThroughput,
      downloadThroughput: -1,
      latency: 0,
    });
}

test.beforeEach(({ api }) => api.createInstitution());

test('documents', async ({ api, server, openApp }) => {
  const form = new FormDriver(await openApp(await api.createUser()));
  const { page } = form;
  await form.advanceToDocuments();
  await captureScene(page, 'form-documents-empty');

  await form.addFile(await server.createBill({ name: 'a.jpg' }), 'Take photo');
  await expect(form.getText('Check your photo')).toBeVisible();
  await captureScene(page, 'form-photo-check');
  await form.getButton('Use this photo').click();
  await expect(form.getText(/^Uploaded/)).toBeVisible();

  const setConnection = await controlConnection(page);
  await setConnection({ uploadThroughput: 50_000 });
  await form.addFile(await server.createBill({ paddingBytes: 4_000_000 }));
  await expect(form.getText(/Uploading · \d\d%/)).toBeVisible();
  await form.addFile({
    name: 'lease-scan.png',
    mimeType: 'image/png',
    buffer: Buffer.alloc(13_000_000),
  });
  await expect(form.getText('File over 10 MB')).toBeVisible();
  await captureScene(page, 'form-documents-uploading');

  await form.getButton('Cancel the upload of water-bill.pdf').click();
  await setConnection({ offline: true });
  await form.addFile(await server.createBill());
  await expect(form.getText('Upload interrupted')).toBeVisible();
  await captureScene(page, 'form-documents-failed');

  await setConnection({});
  await form.getButton('Upload water-bill.pdf again').click();
  await expect(form.getText(/^Uploaded/)).toHaveCount(2);
  await form.app.setDeviceState({ isOnline: false });
  await form.addFile(await server.createBill({ name: 'energy-bill.png' }));
  await expect(form.getText('3 of 3 files')).toBeVisible();
  await captureScene(page, 'form-documents-full-offline');
});

test('rejected documents', async ({ api, server, openApp }) => {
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

test('file errors on the last step, and of a retake', async ({
  api,
  server,
  openApp,
}) => {
  const form = new FormDriver(await openApp(await api.createUser()));
  const { page } = form;
  const damagedFile = {
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  };
  await form.advanceToDocuments();
  await form.addFile(await server.createBill({ name: 'a.jpg' }), 'Take photo');
  await form.addFile({ ...damagedFile, name: 'b.jpg' }, 'Retake');
  await expect(form.getText('We kept your earlier photo')).toBeVisible();
  await captureScene(page, 'form-photo-retake-rejected');
  await form.getButton('Use this photo').click();

  await form.app.setDeviceState({ isOnline: false });
  await form.addFile({ ...damagedFile, name: 'lease.pdf' });
  await form.completeDocuments({ ...damagedFile, name: 'statement.pdf' });
  await form.app.setDeviceState({ isOnline: true });
  await expect(form.getText('Damaged file').last()).toBeVisible();
  await expect(form.getText('1 document')).toBeVisible();
  await captureScene(page, 'form-review-file-errors');
});

test('photo whose image data is corrupt', async ({ api, server, openApp }) => {
  const form = new FormDriver(await openApp(await api.createUser()));
  const photo = await server.createBill({ name: 'water-bill.jpg' });
  // The first quantization table gets the invalid number 15.
  photo.buffer[photo.buffer.indexOf('ffdb', 0, 'hex') + 4] = 15;
  await form.advanceToDocuments();
  await form.addFile(photo);
  await expect(form.getText(/may be damaged/)).toBeVisible();
  await captureScene(form.page, 'form-documents-preview-failed');
});

test('upload quota', async ({ api, server, openApp }) => {
  const form = new FormDriver(await openApp(await api.createUser()));
  await form.page.route('**/documents', route =>
    route.fulfill({ status: 429, json: { code: 'upload_quota_exceeded' } }),
  );
  await form.advanceToDocuments();
  await form.addFile(await server.createBill());
  await expect(form.getText(/300 MB/)).toBeVisible();
  await captureScene(form.page, 'form-documents-quota');
});
