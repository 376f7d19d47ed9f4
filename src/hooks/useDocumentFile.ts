import { useEffect, useState } from 'react';
import { useSessionController } from '../redux/StoreProvider';
import type { ApiResult } from '../services/api/api-error';
import {
  getDocumentDownload,
  type DocumentVariant,
} from '../services/api/document-download';
import type { Document } from '../types/api';
import { createUuid } from '../utils/uuid';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSignedInUser } from './useSession';

/**
 * The user's own documents stay cached for offline use. Another user's document is removed on
 * unmount, so its `cacheFileName` starts with `copyId`: no other component then shows the removed file.
 */
function useDownloadTarget(document: Document, variant: DocumentVariant) {
  const { files, random } = useServices();
  const { id: userId } = useSignedInUser();
  const [copyId] = useState(() => createUuid(random));
  const download = getDocumentDownload(document, variant);
  const isTemporary = document.userId !== userId;
  const cacheFileName = isTemporary
    ? `${copyId}-${download.cacheFileName}`
    : download.cacheFileName;

  useEffect(
    () => () => {
      if (isTemporary) {
        // A file that cannot be removed now is removed when the app next starts.
        files.removeDownload(userId, cacheFileName).catch(() => {});
      }
    },
    [cacheFileName, files, isTemporary, userId],
  );

  return { url: download.url, cacheFileName };
}

/**
 * Downloads a file into the private cache, and again on reconnection if that
 * failed. `uri` and `error` are both undefined while it loads, and for a
 * preview that is not ready.
 */
export function useDocumentFile(document: Document, variant: DocumentVariant) {
  const client = useSessionController().getScope()?.client;
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<{
    key: string;
    result: ApiResult<string>;
  }>();
  const { url, cacheFileName } = useDownloadTarget(document, variant);
  const isAvailable =
    variant !== 'preview' || document.previewStatus === 'ready';
  const key = `${url}#${attemptCount}`;

  useEffect(() => {
    if (!isAvailable) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    client?.downloadFile({ url, cacheFileName, signal }).then(result => {
      if (!signal.aborted) {
        setOutcome({ key, result });
      }
    });
    return () => controller.abort();
  }, [cacheFileName, client, isAvailable, isOnline, key, url]);

  const result = outcome?.key === key ? outcome.result : undefined;
  return {
    uri: result?.data,
    error: result?.error,
    retryDownload: () => setAttemptCount(count => count + 1),
  };
}
