import { useEffect, useState } from 'react';
import { useSessionController } from '../redux/StoreProvider';
import type { ApiResult } from '../services/api/api-error';
import {
  describeDownload,
  type DocumentVariant,
} from '../services/api/document-download';
import type { Document } from '../types/api';
import { useIsOnline } from './useIsOnline';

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
  const { url, cacheFileName } = describeDownload(document, variant);
  const isAvailable =
    variant === 'content' || document.previewStatus === 'ready';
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
    retry: () => setAttemptCount(count => count + 1),
  };
}
