import type { ApiResult } from '../api/api-error';

export interface LocalFile {
  uri: string;
  /** The name that the user knows the file by. */
  name: string;
  /** The declared media type, or `application/octet-stream` when none is known. */
  mimeType: string;
}

export interface DownloadRequest {
  userId: string;
  url: string;
  /** Sent as the bearer token. */
  token: string;
  /** File name in the user's cache, such as `<documentId>.pdf`: letters, digits, `.`, `_` and `-`. */
  cacheFileName: string;
  /** Downloads again even if the file is cached, for content that changes. */
  bypassCache?: boolean;
  signal?: AbortSignal;
}

/**
 * A user's private files. Persist `relativePath`, never a URI: the app's
 * directory moves when iOS updates the app.
 */
export interface FileService {
  /** Moves a picked file into the user's draft directory and returns its `relativePath`. */
  moveToDraft(userId: string, file: LocalFile): Promise<string>;
  getFileUri(relativePath: string): string;
  hasFile(relativePath: string): Promise<boolean>;
  /** Succeeds if the file is already absent. */
  removeFile(relativePath: string): Promise<void>;
  /** Removes the temporary copy of a picked file that will not be moved into a draft. */
  discardPickedFile(file: LocalFile): Promise<void>;
  /** Removes one file from the user's cache. Succeeds if it is already absent. */
  removeDownload(userId: string, cacheFileName: string): Promise<void>;
  /** Cancels the user's downloads and empties their cache. Their draft files stay. */
  removeAllDownloads(userId: string): Promise<void>;
  /** Cancels the user's downloads, and removes their draft files and cache. */
  removeUserFiles(userId: string): Promise<void>;
  /** Resolves to the URI of the cached or downloaded file. Only a complete 200 response is cached. */
  downloadFile(request: DownloadRequest): Promise<ApiResult<string>>;
}
