import {
  createFakeDevice,
  type DeviceState,
  type FakeDevice,
} from '../../dev/fakes/device';
import type { FetchFile, FileStore } from '../../dev/fakes/files';
import { composeFakeServices } from '../../dev/fakes/services';
import type { Services } from '../../src/services/services';
import { createFakeEventStream, type FakeEventStream } from './event-stream';
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
} from './memory-stores';
import { fakeViews } from './views';

export interface FakeServices extends Services {
  device: FakeDevice;
  eventStream: FakeEventStream;
  fileStore: FileStore;
  /** Queues the result of one picker call. With an empty queue, a picker is cancelled. */
  queuePickedFile(file?: FileOptions): void;
}

interface FileOptions {
  name?: string;
  mimeType?: string;
  sizeBytes?: number;
}

export interface FakeServicesOptions extends Partial<DeviceState> {
  apiUrl?: string;
  /** By default, every download succeeds without a network call. */
  fetchFile?: FetchFile;
}

export function createFakeServices({
  apiUrl = 'https://readdress.test',
  fetchFile = async ({ url }) => new Response(url),
  ...deviceState
}: FakeServicesOptions = {}): FakeServices {
  const device = createFakeDevice(deviceState);
  const fileStore = createMemoryFileStore();
  const eventStream = createFakeEventStream();
  const pickerQueue: File[] = [];

  return {
    ...composeFakeServices({
      apiUrl,
      device,
      storageBackend: createMemoryKeyValueStore(),
      fileStore,
      fetchFile,
      chooseFile: async () => pickerQueue.shift() ?? null,
      eventStream,
      views: fakeViews,
    }),
    device,
    eventStream,
    fileStore,
    queuePickedFile({
      name = 'water-bill.pdf',
      mimeType = 'application/pdf',
      sizeBytes = 2048,
    } = {}) {
      const content = new Uint8Array(sizeBytes);
      pickerQueue.push(new File([content], name, { type: mimeType }));
    },
  };
}
