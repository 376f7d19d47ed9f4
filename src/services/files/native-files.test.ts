import { contentByPath, resetBlobUtil } from '../../../test/native/blob-util';
import { createNativeFiles } from './native-files';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../../test/native/blob-util'),
);

const files = createNativeFiles();

function createPickedFile(name = 'Water bill.PDF') {
  contentByPath.set('/app/cache/picked/copy', 'proof');
  return {
    uri: 'file:///app/cache/picked/copy',
    name,
    mimeType: 'application/pdf',
  };
}

beforeEach(resetBlobUtil);

test('moves a picked file into the draft directory under a generated name', async () => {
  const relativePath = await files.moveToDraft('ana', createPickedFile());
  expect(relativePath).toMatch(/^ana\/[0-9a-f]{32}\.pdf$/);
  expect([...contentByPath]).toEqual([
    [`/app/documents/drafts/${relativePath}`, 'proof'],
  ]);
  expect(files.getFileUri(relativePath)).toBe(
    `file:///app/documents/drafts/${relativePath}`,
  );
});

test('keeps two files of the same name apart', async () => {
  await files.moveToDraft('ana', createPickedFile());
  await files.moveToDraft('ana', createPickedFile());
  expect(contentByPath.size).toBe(2);
});

test("takes no part of the path from the file's name", async () => {
  expect(
    await files.moveToDraft('ana', createPickedFile('../año 100%')),
  ).toMatch(/^ana\/[0-9a-f]{32}$/);
});

test.each(['../mmkv', 'ana/..', '/etc', ''])(
  'rejects the relative path %p',
  async relativePath => {
    await expect(files.removeFile(relativePath)).rejects.toThrow(
      'Path segment',
    );
  },
);

test('removes a file, and succeeds when it is already absent', async () => {
  const relativePath = await files.moveToDraft('ana', createPickedFile());
  await files.removeFile(relativePath);
  await files.removeFile(relativePath);
  expect(await files.hasFile(relativePath)).toBe(false);
});

test('discards a picked file', async () => {
  await files.discardPickedFile(createPickedFile());
  expect(contentByPath.size).toBe(0);
});

test("removes one user's drafts, downloads and picked files, and no other user's", async () => {
  await files.moveToDraft('ana', createPickedFile());
  const otherUserPath = await files.moveToDraft('ben', createPickedFile());
  contentByPath.set('/app/cache/downloads/ana/proof.pdf', 'proof');
  createPickedFile();
  await files.removeUserFiles('ana');
  expect([...contentByPath.keys()]).toEqual([
    `/app/documents/drafts/${otherUserPath}`,
  ]);
});

test('removes one download and keeps the others', async () => {
  contentByPath.set('/app/cache/downloads/ana/first.pdf', 'proof');
  contentByPath.set('/app/cache/downloads/ana/second.pdf', 'proof');
  await files.removeDownload('ana', 'first.pdf');
  expect([...contentByPath.keys()]).toEqual([
    '/app/cache/downloads/ana/second.pdf',
  ]);
});

test("removes all of a user's downloads and keeps their draft files", async () => {
  const relativePath = await files.moveToDraft('ana', createPickedFile());
  contentByPath.set('/app/cache/downloads/ana/proof.pdf', 'proof');
  await files.removeAllDownloads('ana');
  expect([...contentByPath.keys()]).toEqual([
    `/app/documents/drafts/${relativePath}`,
  ]);
});
