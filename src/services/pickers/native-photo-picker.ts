import { lightFormat } from 'date-fns/lightFormat';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import { joinPath, removePath } from '../files/native-file-system';
import { pickImageFile } from './native-document-picker';
import { createPickedFile, toPickResult } from './native-picked-file';
import type { PickResult } from './types';

const { fs } = ReactNativeBlobUtil;

/** Keeps small print on an A4 page legible, at well under the 10 MB limit. */
const CAPTURE_MAX_EDGE_PIXELS = 3200;
const CAPTURE_JPEG_QUALITY = 0.85;

const statusByErrorCode = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_CAMERA_PERMISSION: 'denied',
  E_NO_LIBRARY_PERMISSION: 'denied',
} as const;

/** On Android the library also leaves images in the app's external storage, which `clean` skips. */
async function clearExternalStorage(): Promise<void> {
  if (Platform.OS === 'android') {
    const directory =
      await ReactNativeBlobUtil.android.getSDCardApplicationDir();
    await removePath(joinPath(directory, 'files'));
    await removePath(joinPath(directory, 'cache'));
  }
}

async function importImage(image: Image, name: string): Promise<PickResult> {
  try {
    return await createPickedFile({ name, mimeType: image.mime }, path =>
      fs.cp(image.path, path),
    );
  } finally {
    // A leftover temporary file must not fail the selection.
    await Promise.allSettled([ImagePicker.clean(), clearExternalStorage()]);
  }
}

function createPhotoName(): string {
  return `IMG_${lightFormat(new Date(), 'yyyyMMdd_HHmmss')}.jpg`;
}

export async function pickPhoto(): Promise<PickResult> {
  // On Android, ImagePicker re-encodes HEIC as JPEG at quality 100, which can exceed the
  // 10 MB limit, and replaces the file name with a timestamp.
  if (Platform.OS === 'android') {
    return pickImageFile();
  }
  try {
    // With `multiple: false`, iOS re-encodes the photo, which would hide its real size.
    const [image] = await ImagePicker.openPicker({
      mediaType: 'photo',
      multiple: true,
      maxFiles: 1,
    });
    if (image === undefined) {
      return { status: 'cancelled' };
    }
    return await importImage(image, image.filename ?? createPhotoName());
  } catch (error) {
    return toPickResult(error, statusByErrorCode);
  }
}

export async function capturePhoto(): Promise<PickResult> {
  try {
    const image = await ImagePicker.openCamera({
      mediaType: 'photo',
      compressImageMaxWidth: CAPTURE_MAX_EDGE_PIXELS,
      compressImageMaxHeight: CAPTURE_MAX_EDGE_PIXELS,
      compressImageQuality: CAPTURE_JPEG_QUALITY,
    });
    return await importImage(image, createPhotoName());
  } catch (error) {
    return toPickResult(error, statusByErrorCode);
  }
}
