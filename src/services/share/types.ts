import type { LocalFile } from '../files/types';

/** The system share sheet. Dismissing it resolves; a failure rejects. */
export interface ShareService {
  shareText(content: { subject: string; text: string }): Promise<void>;
  /** The recipient sees the file name in `uri`, so download it under a readable `cacheFileName`. */
  shareFile(file: LocalFile): Promise<void>;
}
