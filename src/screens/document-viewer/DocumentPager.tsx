import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Typography } from '../../components';
import { spacing } from '../../themes';
import type { Document } from '../../types/api';

interface DocumentPagerProps {
  documents: Document[];
  selectedId: string;
  onSelect: (document: Document) => void;
}

export function DocumentPager({
  documents,
  selectedId,
  onSelect,
}: DocumentPagerProps) {
  const { t } = useTranslation('viewer');
  const index = documents.findIndex(({ id }) => id === selectedId);
  const previousDocument = documents[index - 1];
  const nextDocument = documents[index + 1];

  return (
    <Row style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label={t('previousDocument')}
        disabled={!previousDocument}
        onPress={() => previousDocument && onSelect(previousDocument)}
      />
      <Typography
        variant="label"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
        style={styles.position}
      >
        {t('documentPosition', {
          position: index + 1,
          total: documents.length,
        })}
      </Typography>
      <IconButton
        icon={ChevronRight}
        label={t('nextDocument')}
        disabled={!nextDocument}
        onPress={() => nextDocument && onSelect(nextDocument)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { paddingHorizontal: spacing.sm },
  position: { flex: 1 },
});
