import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Typography } from '../../../components';
import { removeDocument } from '../../../redux/draft/cleanup-thunks';
import type { DraftDocument } from '../../../redux/draft/draft';
import { uploadDocument } from '../../../redux/draft/upload-thunks';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { spacing, useTheme } from '../../../themes';
import { DraftThumbnail } from './DraftThumbnail';
import { UploadStatus } from './UploadStatus';

export function DocumentRow({ document }: { document: DraftDocument }) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const status = useAppSelector(
    state => state.draftTransfer.uploads[document.key]?.status,
  );
  const name = document.fileName;
  const isUploading = status === 'uploading';

  return (
    <Row style={styles.row}>
      <DraftThumbnail document={document} />
      <View style={styles.text}>
        <Typography variant="medium" numberOfLines={2}>
          {name}
        </Typography>
        <UploadStatus document={document} />
      </View>
      {status === 'failed' && (
        <IconButton
          icon={RotateCw}
          color={colors.link}
          label={t('documents.retry', { name })}
          onPress={() => dispatch(uploadDocument(document))}
        />
      )}
      <IconButton
        icon={isUploading ? X : Trash}
        color={colors.secondaryText}
        label={t(isUploading ? 'documents.cancel' : 'documents.remove', {
          name,
        })}
        onPress={() => dispatch(removeDocument(document))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, paddingRight: spacing.xs },
  text: { flex: 1, gap: 2, paddingLeft: spacing.md },
});
