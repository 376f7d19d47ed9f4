import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row, Touchable, Typography } from '../../../components';
import { radii, spacing, useTheme } from '../../../themes';
import type { DocumentSource } from './useDocumentPicker';

const sourceIcons = { camera: Camera, photos: Image, files: FileText };

/** At a font scale of 1. Larger text moves a button to the next row before its label breaks. */
const MIN_BUTTON_WIDTH = 80;

interface SourceButtonsProps {
  sources: DocumentSource[];
  onPress: (source: DocumentSource) => void;
}

export function SourceButtons({ sources, onPress }: SourceButtonsProps) {
  const { t } = useTranslation('newRequest');
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <Row wrap gap="md" align="stretch">
      {sources.map(source => {
        const Icon = sourceIcons[source];
        const label = t(`documents.sources.${source}`);
        return (
          <Touchable
            key={source}
            role="button"
            aria-label={label}
            onPress={() => onPress(source)}
            style={[
              styles.button,
              {
                flexBasis: MIN_BUTTON_WIDTH * fontScale,
                borderColor: colors.border,
              },
            ]}
          >
            <Icon size={24} color={colors.link} />
            <Typography variant="label" align="center">
              {label}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.lg,
    paddingHorizontal: 2,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
