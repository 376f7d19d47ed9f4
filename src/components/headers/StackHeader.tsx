import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Flex';
import { Typography } from '../typography/Typography';

interface StackHeaderProps {
  title: string;
  onBack?: () => void;
  /** The close button is at the left, or at the right when there is a back button. */
  onClose?: () => void;
  right?: ReactNode;
}

export function StackHeader({
  title,
  onBack,
  onClose,
  right,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const closeButton = onClose && (
    <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
  );

  return (
    <Row gap="xs" style={styles.header}>
      <View style={styles.slot}>
        {onBack ? (
          <IconButton
            icon={ChevronLeft}
            size={24}
            label={t('actions.back')}
            onPress={onBack}
          />
        ) : (
          closeButton
        )}
      </View>
      <Typography
        variant="strong"
        role="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        fill
      >
        {title}
      </Typography>
      <View style={styles.slot}>
        {right}
        {onBack && closeButton}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: 6 },
  slot: { minWidth: sizes.touchTarget, flexDirection: 'row' },
});
