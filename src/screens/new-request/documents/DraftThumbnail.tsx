import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { DocumentThumbnail, FileThumbnail } from '../../../components/request';
import { useServices } from '../../../hooks/useServices';
import { getLocalFile, type DraftDocument } from '../../../redux/draft/draft';
import { usePreviewStatusUpdate } from './usePreviewStatusUpdate';
import { selectViewerSource } from './viewer-source';

/** Shows the server's preview, and until then the file itself if it is an image. Opens the viewer. */
export function DraftThumbnail({ document }: { document: DraftDocument }) {
  const navigation = useNavigation();
  const { files } = useServices();
  const { uploaded } = document;
  const localFile = getLocalFile(document, files);
  usePreviewStatusUpdate(document);

  const source = selectViewerSource(localFile, uploaded);
  const thumbnailProps = {
    onPress: () => source && navigation.navigate('DocumentViewer', { source }),
    style: styles.thumbnail,
  };

  if (uploaded?.previewStatus === 'ready') {
    return <DocumentThumbnail {...thumbnailProps} document={uploaded} />;
  }
  const isViewableImage =
    localFile?.mimeType.startsWith('image/') &&
    uploaded?.previewStatus !== 'failed';
  return (
    <FileThumbnail
      {...thumbnailProps}
      file={document}
      uri={isViewableImage ? localFile?.uri : undefined}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 60, borderRadius: 6 },
});
