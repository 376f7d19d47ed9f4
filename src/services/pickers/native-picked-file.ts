import ReactNativeBlobUtil from 'react-native-blob-util';
import {
  createUniqueFileName,
  ensureDirectory,
  getPickedDirectory,
  joinPath,
  toFileUri,
} from '../files/native-file-system';
import type { PickResult } from './types';

/** Has `writeFile` create the app's own copy of a selection, then measures that copy. */
export async function createPickedFile(
  { name, mimeType }: { name: string; mimeType: string },
  writeFile: (path: string) => Promise<unknown>,
): Promise<PickResult> {
  const directory = getPickedDirectory();
  const path = joinPath(directory, createUniqueFileName(name));
  await ensureDirectory(directory);
  await writeFile(path);
  const { size } = await ReactNativeBlobUtil.fs.stat(path);
  return {
    status: 'picked',
    file: { uri: toFileUri(path), name, mimeType, sizeBytes: size },
  };
}

/** Maps a picker's rejection to the result that its `code` stands for, and rethrows any other. */
export function toPickResult(
  error: unknown,
  statusByCode: Record<string, 'cancelled' | 'denied'>,
): PickResult {
  const hasCode =
    typeof error === 'object' && error !== null && 'code' in error;
  const status = hasCode ? statusByCode[String(error.code)] : undefined;
  if (status === undefined) {
    throw error;
  }
  return { status };
}
