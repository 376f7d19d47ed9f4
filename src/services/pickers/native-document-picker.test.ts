import {
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { contentByPath, resetBlobUtil } from '../../../test/native/blob-util';
import { createNativeError, setPlatform } from '../../../test/native/platform';
import {
  pickSpreadsheet,
  pickDocument,
  pickImageFile,
} from './native-document-picker';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../../test/native/blob-util'),
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: {
    pdf: 'application/pdf',
    csv: ['text/csv', 'text/comma-separated-values'],
    plainText: 'text/plain',
    xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    xls: 'application/vnd.ms-excel',
  },
}));

const SOURCE_URI = 'content://provider/1';

function selectFile(
  metadata: Pick<DocumentPickerResponse, 'name' | 'type' | 'size'>,
) {
  jest
    .mocked(pick)
    .mockResolvedValue([
      { uri: SOURCE_URI, ...metadata } as DocumentPickerResponse,
    ]);
  contentByPath.set('/app/cache/local copy/document', 'proof');
  jest.mocked(keepLocalCopy).mockResolvedValue([
    {
      status: 'success',
      sourceUri: SOURCE_URI,
      localUri: 'file:///app/cache/local%20copy/document',
    },
  ]);
}

function failLocalCopy() {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'error', sourceUri: SOURCE_URI, copyError: 'No data' },
    ]);
}

beforeEach(() => {
  resetBlobUtil();
  setPlatform('android');
});

afterEach(() => jest.restoreAllMocks());

test("returns a local copy with the user's file name", async () => {
  selectFile({ name: 'Factura año.pdf', type: 'application/pdf', size: 5 });
  expect(await pickDocument()).toEqual({
    status: 'picked',
    file: {
      uri: expect.stringMatching(/^file:\/\/\/app\/cache\/picked\/\w+\.pdf$/),
      name: 'Factura año.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 5,
    },
  });
});

test('measures the copy when the provider gives no metadata', async () => {
  selectFile({ name: null, type: null, size: null });
  expect(await pickDocument()).toMatchObject({
    file: {
      name: 'document',
      mimeType: 'application/octet-stream',
      sizeBytes: 5,
    },
  });
});

test('rejects when keepLocalCopy resolves with an error', async () => {
  selectFile({ name: 'bill.pdf', type: 'application/pdf', size: 5 });
  failLocalCopy();
  await expect(pickDocument()).rejects.toThrow('No data');
});

test('returns an empty file, which Android cannot copy, with size 0', async () => {
  selectFile({ name: 'bill.pdf', type: 'application/pdf', size: 0 });
  failLocalCopy();
  expect(await pickDocument()).toMatchObject({ file: { sizeBytes: 0 } });
});

test('reports a cancellation', async () => {
  jest.mocked(pick).mockRejectedValue(createNativeError('OPERATION_CANCELED'));
  expect(await pickDocument()).toEqual({ status: 'cancelled' });
});

test('rejects on any other picker error', async () => {
  jest
    .mocked(pick)
    .mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));
  await expect(pickDocument()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});

test.each([
  ['ios', 'public.heic'],
  ['android', 'image/heic'],
] as const)('offers HEIC files on %s as %s', async (platform, expectedType) => {
  setPlatform(platform);
  selectFile({ name: 'bill.heic', type: 'image/heic', size: 5 });
  await pickDocument();
  expect(pick).toHaveBeenLastCalledWith({
    type: expect.arrayContaining([expectedType]),
  });
});

test('offers workbooks, and CSV files under each type that Android providers give them', async () => {
  selectFile({ name: 'banks.csv', type: 'text/csv', size: 5 });
  await pickSpreadsheet();
  expect(pick).toHaveBeenLastCalledWith({
    type: [
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      'text/csv',
      'text/comma-separated-values',
      'text/plain',
      'application/vnd.ms-excel',
    ],
  });
});

test('keeps the name, type and size of a HEIC photo', async () => {
  selectFile({ name: 'Water bill.heic', type: 'image/heic', size: 5 });
  expect(await pickImageFile()).toMatchObject({
    file: { name: 'Water bill.heic', mimeType: 'image/heic', sizeBytes: 5 },
  });
});
