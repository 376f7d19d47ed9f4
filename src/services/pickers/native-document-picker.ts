import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { toFilePath } from '../files/native-file-system';
import { createPickedFile, toPickResult } from './native-picked-file';
import type { PickResult } from './types';

const { fs } = ReactNativeBlobUtil;

const DEFAULT_FILE_NAME = 'document';
const DEFAULT_MIME_TYPE = 'application/octet-stream';

/** A `content://` URI expires, so the file is copied at once. */
async function copySelection(
  selection: DocumentPickerResponse,
  path: string,
): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri: selection.uri, fileName: DEFAULT_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    await fs.mv(toFilePath(copy.localUri), path);
  } else if (selection.size === 0) {
    // Android fails to copy an empty file. An empty copy lets the caller name the real cause.
    await fs.writeFile(path, '');
  } else {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
}

async function pickFile(fileTypes: string[]): Promise<PickResult> {
  try {
    const [selection] = await pick({ type: fileTypes });
    return await createPickedFile(
      {
        name: selection.name ?? DEFAULT_FILE_NAME,
        mimeType: selection.type ?? DEFAULT_MIME_TYPE,
      },
      path => copySelection(selection, path),
    );
  } catch (error) {
    return toPickResult(error, {
      [errorCodes.OPERATION_CANCELED]: 'cancelled',
    });
  }
}

function listImageTypes(): string[] {
  return Platform.OS === 'ios'
    ? ['public.jpeg', 'public.png', 'public.heic', 'public.heif']
    : ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];
}

export function pickDocument(): Promise<PickResult> {
  return pickFile([types.pdf, ...listImageTypes()]);
}

export function pickImageFile(): Promise<PickResult> {
  return pickFile(listImageTypes());
}

/** Some Android providers label a CSV file as plain text or as an Excel file. */
export function pickSpreadsheet(): Promise<PickResult> {
  const alternativeTypes = Platform.OS === 'android' ? [types.xls] : [];
  return pickFile(
    [types.xlsx, types.csv, types.plainText, alternativeTypes].flat(),
  );
}
