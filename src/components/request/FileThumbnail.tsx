import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDocumentFile } from '../../hooks';
import { useTheme } from '../../themes';
import type { Document } from '../../types/api';
import { Icon } from '../badges/Icon';
import { Touchable } from '../buttons/Touchable';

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

interface FileThumbnailProps {
  file: { fileName: string; mimeType: string };
  /** A local image of the file. */
  uri: string | undefined;
  onPress: () => void;
  /** Overrides the default size of 76 by 96. */
  style?: StyleProp<ViewStyle>;
}

/** Shows the file type's icon while there is no image. */
export function FileThumbnail({
  file,
  uri,
  onPress,
  style,
}: FileThumbnailProps) {
  const { t } = useTranslation('request');
  const { colors } = useTheme();
  const icon = file.mimeType === 'application/pdf' ? FileText : FileImage;

  return (
    <Touchable
      role="button"
      aria-label={t('viewDocument', { name: file.fileName })}
      onPress={onPress}
      style={[
        styles.thumbnail,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    >
      {uri ? (
        <Image
          testID="document-preview"
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={icon} size={26} color="secondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 76,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
