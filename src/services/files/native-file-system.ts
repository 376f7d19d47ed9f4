import ReactNativeBlobUtil from 'react-native-blob-util';
import { createRandomHex } from '../device/native-random';

const { fs } = ReactNativeBlobUtil;

const FILE_SCHEME = 'file://';
const PATH_SEGMENT_PATTERN = /^[\w-][\w.-]*$/;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,5}$/i;

/** Joins `segments` below `directory`, and throws if one could address anything outside it. */
export function joinPath(directory: string, ...segments: string[]): string {
  const invalidSegment = segments.find(
    segment => !PATH_SEGMENT_PATTERN.test(segment),
  );
  if (invalidSegment !== undefined) {
    throw new Error(
      `Path segment "${invalidSegment}" does not match ${PATH_SEGMENT_PATTERN}`,
    );
  }
  return [directory, ...segments].join('/');
}

/** Holds picked files until they are moved into a draft or discarded. */
export function getPickedDirectory(): string {
  return joinPath(fs.dirs.CacheDir, 'picked');
}

export function toFileUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}

/** Returns a random file name that keeps the extension of `originalName`. */
export function createUniqueFileName(originalName: string): string {
  const extension = EXTENSION_PATTERN.exec(originalName)?.[0] ?? '';
  return createRandomHex() + extension.toLowerCase();
}

/** Unlike `fs.mkdir`, succeeds if the directory exists or another call creates it first. */
export async function ensureDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (!(await fs.isDir(path))) {
      throw error;
    }
  }
}

/** Removes a file or a directory tree. Unlike `fs.unlink` on Android, succeeds if it is absent. */
export async function removePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    if (await fs.exists(path)) {
      throw error;
    }
  }
}
