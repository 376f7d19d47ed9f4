import Share from 'react-native-share';
import { nativeShare } from './native-share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const file = {
  uri: 'file:///cache/export.zip',
  name: 'export.zip',
  mimeType: 'application/zip',
};

test('shares text without treating a dismissal as a failure', async () => {
  await nativeShare.shareText({ subject: 'New address', text: 'I have moved' });
  expect(Share.open).toHaveBeenLastCalledWith({
    subject: 'New address',
    message: 'I have moved',
    failOnCancel: false,
  });
});

test('shares a file without treating a dismissal as a failure', async () => {
  await nativeShare.shareFile(file);
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: file.uri,
      type: 'application/zip',
      failOnCancel: false,
    }),
  );
});

test('rejects when the share sheet fails', async () => {
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('not_available'));
  await expect(nativeShare.shareFile(file)).rejects.toThrow('not_available');
});
