import { buildDocument } from '../../../../test/factories';
import { selectViewerSource } from './DraftThumbnail';

const localFile = {
  uri: 'file:///drafts/IMG_0042.jpg',
  name: 'IMG_0042.jpg',
  mimeType: 'image/jpeg',
};

test('selects the local file of a JPEG', () => {
  const uploaded = buildDocument({
    mimeType: 'image/jpeg',
    previewStatus: 'ready',
  });
  expect(selectViewerSource(localFile, uploaded)).toBe(localFile);
});

test('selects the uploaded document of a HEIC that has a preview', () => {
  const uploaded = buildDocument({
    mimeType: 'image/heic',
    previewStatus: 'ready',
  });
  expect(selectViewerSource(localFile, uploaded)).toBe(uploaded);
});
