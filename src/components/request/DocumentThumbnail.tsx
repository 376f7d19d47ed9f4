import type { StyleProp, ViewStyle } from 'react-native';
import { useDocumentFile } from '../../hooks/useDocumentFile';
import type { Document } from '../../types/api';
import { FileThumbnail } from './FileThumbnail';

interface DocumentThumbnailProps {
  document: Document;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows the server's preview of `document`, once it is ready. */
export function DocumentThumbnail({
  document,
  ...thumbnailProps
}: DocumentThumbnailProps) {
  const { uri } = useDocumentFile(document, 'preview');

  return <FileThumbnail {...thumbnailProps} file={document} uri={uri} />;
}
