import type { LocalFile } from '../files/types';

/** A temporary copy of the selected file. `FileService.moveToDraft` makes it durable. */
export interface PickedFile extends LocalFile {
  /** Size of the copy. Only camera captures are compressed. */
  sizeBytes: number;
}

export type PickResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' }
  | { status: 'denied' };

/** Each picker selects one file and requests its own permission. Any other failure rejects. */
export interface PickerService {
  /** Offers PDF, JPEG, PNG and HEIC files. Some providers ignore the filter, so check the result. */
  pickDocument(): Promise<PickResult>;
  pickPhoto(): Promise<PickResult>;
  capturePhoto(): Promise<PickResult>;
  /** Offers .xlsx and CSV files. */
  pickSpreadsheet(): Promise<PickResult>;
}
