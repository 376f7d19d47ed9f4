import ImagePicker from 'react-native-image-crop-picker';
import { contentByPath, resetBlobUtil } from '../../../test/native/blob-util';
import { createNativeError, setPlatform } from '../../../test/native/platform';
import { pickImageFile } from './native-document-picker';
import { capturePhoto, pickPhoto } from './native-photo-picker';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../../test/native/blob-util'),
);
jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  openCamera: jest.fn(),
  clean: jest.fn(),
}));
jest.mock('./native-document-picker', () => ({ pickImageFile: jest.fn() }));

const openPicker = ImagePicker.openPicker as jest.Mock;
const openCamera = ImagePicker.openCamera as jest.Mock;

function createImage(path: string, filename: string | null) {
  contentByPath.set(path, 'pixels');
  return { path: `file://${path}`, filename, mime: 'image/jpeg' };
}

beforeEach(() => {
  resetBlobUtil();
  setPlatform('ios');
});

afterEach(() => jest.restoreAllMocks());

test('returns a measured copy of the selected photo', async () => {
  openPicker.mockResolvedValue([createImage('/photos/bill.jpg', 'bill.jpg')]);
  expect(await pickPhoto()).toEqual({
    status: 'picked',
    file: {
      uri: expect.stringContaining('file:///app/cache/picked/'),
      name: 'bill.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 6,
    },
  });
});

test("leaves the user's original photo where it is", async () => {
  openPicker.mockResolvedValue([createImage('/photos/bill.jpg', 'bill.jpg')]);
  await pickPhoto();
  expect(contentByPath.get('/photos/bill.jpg')).toBe('pixels');
});

test('requests a library photo with the options that keep its bytes', async () => {
  openPicker.mockResolvedValue([createImage('/photos/bill.jpg', 'bill.jpg')]);
  await pickPhoto();
  expect(openPicker).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    multiple: true,
    maxFiles: 1,
  });
});

test('selects a library photo as a file on Android', async () => {
  setPlatform('android');
  openPicker.mockClear();
  await pickPhoto();
  expect(pickImageFile).toHaveBeenCalled();
  expect(openPicker).not.toHaveBeenCalled();
});

test('compresses a capture and names it after its time', async () => {
  openCamera.mockResolvedValue(createImage('/tmp/capture.jpg', null));
  expect(await capturePhoto()).toMatchObject({
    file: { name: expect.stringMatching(/^IMG_\d{8}_\d{6}\.jpg$/) },
  });
  expect(openCamera.mock.lastCall[0].compressImageQuality).toBeLessThan(1);
});

test("removes a capture and its uncompressed original from Android's external storage", async () => {
  setPlatform('android');
  createImage('/external/app/files/Pictures/original.jpg', null);
  openCamera.mockResolvedValue(
    createImage('/external/app/files/Pictures/compressed.jpg', 'original.jpg'),
  );
  await capturePhoto();
  expect([...contentByPath.keys()]).toEqual([
    expect.stringContaining('/app/cache/picked/'),
  ]);
});

test('returns the photo even when the cleanup fails', async () => {
  openCamera.mockResolvedValue(createImage('/tmp/capture.jpg', null));
  jest
    .mocked(ImagePicker.clean)
    .mockRejectedValueOnce(createNativeError('E_ERROR_WHILE_CLEANING_FILES'));
  expect(await capturePhoto()).toMatchObject({ status: 'picked' });
});

describe.each([
  ['pickPhoto', pickPhoto, openPicker],
  ['capturePhoto', capturePhoto, openCamera],
])('%s', (_name, selectPhoto, libraryMethod) => {
  test.each([
    ['E_PICKER_CANCELLED', 'cancelled'],
    ['E_NO_CAMERA_PERMISSION', 'denied'],
    ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ])('reports %s as %s', async (code, status) => {
    libraryMethod.mockRejectedValue(createNativeError(code));
    expect(await selectPhoto()).toEqual({ status });
  });

  test('rejects on any other error', async () => {
    libraryMethod.mockRejectedValue(createNativeError('E_NO_IMAGE_DATA_FOUND'));
    await expect(selectPhoto()).rejects.toThrow('E_NO_IMAGE_DATA_FOUND');
  });
});
