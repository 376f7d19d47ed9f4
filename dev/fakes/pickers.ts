import type {
  PickerService,
  PickResult,
} from '../../src/services/pickers/types';
import type { FakeDevice } from './device';
import { promptForPermission } from './device-services';
import type { FileStore } from './files';

export type PickerSource = 'document' | 'photo' | 'camera' | 'spreadsheet';

/** Resolves to the selected file, or to `null` when the user cancels. */
export type ChooseFile = (source: PickerSource) => Promise<File | null>;

export function createFakePickers(
  device: FakeDevice,
  store: FileStore,
  chooseFile: ChooseFile,
): PickerService {
  async function pickFile(source: PickerSource): Promise<PickResult> {
    if (device.getState().failPickers) {
      throw new Error(`The ${source} picker failed: failPickers is set`);
    }
    const file = await chooseFile(source);
    if (file === null) {
      return { status: 'cancelled' };
    }
    const path = `picked/${crypto.randomUUID()}`;
    await store.writeFile(path, file);
    return {
      status: 'picked',
      file: {
        uri: store.getUri(path),
        name: file.name,
        mimeType: file.type || 'application/octet-stream',
        sizeBytes: file.size,
      },
    };
  }

  return {
    pickDocument: () => pickFile('document'),
    pickSpreadsheet: () => pickFile('spreadsheet'),
    pickPhoto: async () =>
      device.getState().photosPermission === 'granted'
        ? pickFile('photo')
        : { status: 'denied' },
    capturePhoto: async () =>
      promptForPermission(device, 'camera')
        ? pickFile('camera')
        : { status: 'denied' },
  };
}
