import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { DocumentThumbnail, FileThumbnail } from '../../../components/request';
import { useServices } from '../../../hooks';
import { useGetDraftDocumentQuery } from '../../../redux/api';
import { getLocalFile, type DraftDocument } from '../../../redux/draft/draft';
import { previewFinished } from '../../../redux/draft/draft-slice';
import { useAppDispatch } from '../../../redux/hooks';
import type { LocalFile } from '../../../services/files/types';
import type { Document } from '../../../types/api';

/** Shows the server's preview, and until then the file itself if it is an image. Opens the viewer. */
export function DraftThumbnail({ document }: { document: DraftDocument }) {
  const navigation = useNavigation();
  const { files } = useServices();
  const { uploaded } = document;
  const localFile = getLocalFile(document, files);
  usePreviewStatusUpdate(uploaded);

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

/** Prefers the local file, which opens offline, except for HEIC, which not every phone decodes. */
export function selectViewerSource(
  localFile: LocalFile | null,
  uploaded: Document | null,
): LocalFile | Document | null {
  const isConvertedHeic =
    uploaded?.mimeType === 'image/heic' && uploaded.previewStatus === 'ready';
  return isConvertedHeic ? uploaded : (localFile ?? uploaded);
}

/** Records a pending preview's outcome. It also fetches on mount, since `document_changed` can precede the upload's response. */
function usePreviewStatusUpdate(uploaded: Document | null): void {
  const dispatch = useAppDispatch();
  const { currentData: document } = useGetDraftDocumentQuery(
    uploaded?.previewStatus === 'pending' ? uploaded.id : skipToken,
  );

  useEffect(() => {
    if (document && document.previewStatus !== 'pending') {
      dispatch(previewFinished(document));
    }
  }, [dispatch, document]);
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 60, borderRadius: 6 },
});
