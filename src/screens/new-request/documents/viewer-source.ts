import type { LocalFile } from '../../../services/files/types';
import type { Document } from '../../../types/api';

/** Prefers the local file, which opens offline, except for HEIC, which not every phone decodes. */
export function selectViewerSource(
  localFile: LocalFile | null,
  uploaded: Document | null,
): LocalFile | Document | null {
  const isConvertedHeic =
    uploaded?.mimeType === 'image/heic' && uploaded.previewStatus === 'ready';
  return isConvertedHeic ? uploaded : (localFile ?? uploaded);
}
