import type { Document } from '../../types/api';
import type { ApiDownload } from './api-client';

export type DocumentVariant = 'preview' | 'content';

const extensionsByMimeType: Partial<Record<string, string>> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

export function describeDownload(
  { id, mimeType }: Document,
  variant: DocumentVariant,
): ApiDownload {
  const extension =
    variant === 'preview' ? 'jpg' : (extensionsByMimeType[mimeType] ?? 'heic');
  return {
    url: `/documents/${id}/${variant}`,
    cacheFileName: `${id}-${variant}.${extension}`,
  };
}
