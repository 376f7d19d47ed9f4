import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildDraft,
  buildDraftDocument,
  draftId,
  getButton,
  renderForm,
  uploadRoute,
} from '../../../../test/drafts';
import { buildDocument } from '../../../../test/factories';
import type { FakeServicesOptions } from '../../../../test/fakes';

const api = setUpApiStub();
const photo = { name: 'IMG_0042.jpg', mimeType: 'image/jpeg' };

function renderStep(options?: FakeServicesOptions, documentCount = 0) {
  api.setResponse(uploadRoute, () => ({
    status: 201,
    body: buildDocument({ requestId: draftId }),
  }));
  const documents = Array.from({ length: documentCount }, () =>
    buildDraftDocument(),
  );
  return renderForm(api, buildDraft({ step: 'Documents', documents }), options);
}

function queryButton(name: string) {
  return screen.queryByRole('button', { name });
}

function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('active')));
}

test('requires a document', async () => {
  await renderStep();
  await userEvent.press(getButton('Next'));
  expect(screen.getByText('Add at least one document')).toBeVisible();
});

test('offers no source once there are three documents', async () => {
  await renderStep({}, 3);
  expect(queryButton('Files')).toBeNull();
});

test('replaces the camera with a link to the settings when it is denied', async () => {
  const { services } = await renderStep({ promptResult: 'denied' });
  await userEvent.press(getButton('Take photo'));
  await userEvent.press(getButton('Open settings'));
  expect(queryButton('Take photo')).toBeNull();
  expect(services.device.getState().settingsOpenCount).toBe(1);
});

test('offers the camera again once it is allowed in the settings', async () => {
  const { services } = await renderStep({ cameraPermission: 'denied' });
  services.device.setState({ cameraPermission: 'granted' });
  returnToForeground();
  expect(
    await screen.findByRole('button', { name: 'Take photo' }),
  ).toBeVisible();
});

test('reports a picker that fails', async () => {
  await renderStep({ failPickers: true });
  await userEvent.press(getButton('Files'));
  expect(screen.getByText(/We couldn’t add that/)).toBeVisible();
});

test('replaces a photo that is retaken', async () => {
  const { services, getDraft } = await renderStep({ isOnline: false });
  services.queuePickedFile({ ...photo, sizeBytes: 100 });
  services.queuePickedFile({ ...photo, sizeBytes: 200 });
  await userEvent.press(getButton('Take photo'));
  await userEvent.press(getButton('Retake'));
  expect(getDraft().documents).toMatchObject([
    { fileName: 'Photo 1.jpg', sizeBytes: 200 },
  ]);
});

test('keeps the photo when the retake is cancelled', async () => {
  const { services, getDraft } = await renderStep({ isOnline: false });
  services.queuePickedFile(photo);
  await userEvent.press(getButton('Take photo'));
  const { documents } = getDraft();
  await userEvent.press(getButton('Retake'));
  expect(documents).toHaveLength(1);
  expect(getDraft().documents).toEqual(documents);
});

test('uploads a waiting file when the connection returns', async () => {
  const { services } = await renderStep({ isOnline: false });
  services.queuePickedFile();
  await userEvent.press(getButton('Files'));
  act(() => services.device.setState({ isOnline: true }));
  expect(await screen.findByText('Uploaded · 2 KB')).toBeVisible();
});

test('shows the progress of an upload', async () => {
  const { services } = await renderStep();
  api.setResponse(uploadRoute, () => new Promise(() => {}));
  services.queuePickedFile();
  await userEvent.press(getButton('Files'));
  await waitFor(() => expect(api.listCalls(uploadRoute)).toHaveLength(1));
  expect(
    screen.getByRole('progressbar', {
      name: 'Uploading water-bill.pdf',
    }),
  ).toBeVisible();
});

test('removes a document whose upload is cancelled', async () => {
  const { services, getDraft } = await renderStep();
  api.setResponse(uploadRoute, () => new Promise(() => {}));
  services.queuePickedFile();
  await userEvent.press(getButton('Files'));
  await screen.findByRole('progressbar', { name: 'Uploading water-bill.pdf' });
  await userEvent.press(getButton('Cancel the upload of water-bill.pdf'));
  expect(getDraft().documents).toEqual([]);
});

test('uploads a failed file again from its retry button', async () => {
  const { services } = await renderStep();
  api.setResponse(uploadRoute, { status: 500 });
  services.queuePickedFile();
  await userEvent.press(getButton('Files'));
  await screen.findByText('Something went wrong, try again');
  api.setResponse(uploadRoute, { status: 201, body: buildDocument() });
  await userEvent.press(getButton('Upload water-bill.pdf again'));
  expect(await screen.findByText('Uploaded · 2 KB')).toBeVisible();
});

test('stays on the step while an upload fails', async () => {
  const { services } = await renderStep();
  api.setResponse(uploadRoute, { status: 500 });
  services.queuePickedFile();
  await userEvent.press(getButton('Files'));
  await userEvent.press(getButton('Next'));
  expect(await screen.findByText(/A document didn’t upload/)).toBeVisible();
});

test('uploads a failed file again on return to the foreground', async () => {
  const { services } = await renderStep();
  api.setResponse(uploadRoute, { status: 500 });
  services.queuePickedFile();
  await userEvent.press(getButton('Files'));
  await screen.findByText('Something went wrong, try again');
  api.setResponse(uploadRoute, { status: 201, body: buildDocument() });
  returnToForeground();
  expect(await screen.findByText('Uploaded · 2 KB')).toBeVisible();
});

test('names each of two files that are rejected together', async () => {
  const { services } = await renderStep({ isOnline: false });
  api.setResponse(uploadRoute, { status: 422, body: { code: 'file_damaged' } });
  for (const name of ['first.pdf', 'second.pdf']) {
    services.queuePickedFile({ name });
    await userEvent.press(getButton('Files'));
  }
  act(() => services.device.setState({ isOnline: true }));
  expect(await screen.findByText(/first.pdf won’t open/)).toBeVisible();
  expect(await screen.findByText(/second.pdf won’t open/)).toBeVisible();
});

test('shows the earlier photo again when its retake is rejected', async () => {
  const { services } = await renderStep();
  services.queuePickedFile(photo);
  services.queuePickedFile(photo);
  await userEvent.press(getButton('Take photo'));
  await screen.findByText('Uploaded · 2 KB', { includeHiddenElements: true });
  api.setResponse(uploadRoute, { status: 422, body: { code: 'file_damaged' } });
  await userEvent.press(getButton('Retake'));
  expect(await screen.findByText(/We kept your earlier photo/)).toBeVisible();
  expect(getButton('Use this photo')).toBeVisible();
});
