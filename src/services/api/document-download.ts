import type { Document } from '../../types/api';
import type { ApiDownload } from './api-client';

export type DocumentVariant = 'preview' | 'content' | `pages/${number}`;

const extensionsByMimeType: Partial<Record<string, string>> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

export function getDocumentDownload(
  { id, mimeType }: Document,
  variant: DocumentVariant,
): ApiDownload {
  const extension =
    variant === 'content' ? (extensionsByMimeType[mimeType] ?? 'heic') : 'jpg';
  return {
    url: `/documents/${id}/${variant}`,
    cacheFileName: `${id}-${variant.replace('/', '-')}.${extension}`,
  };
}
