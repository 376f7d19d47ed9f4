import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useTheme } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { FormScrollView } from '../layout/FormScrollView';
import { Typography } from '../typography/Typography';
import { Overlay } from './Overlay';

interface BottomSheetProps extends PropsWithChildren {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false for a list: the sheet takes the full height, and the content gets no padding. */
  scrollable?: boolean;
}

export function BottomSheet({
  visible,
  onClose,
  title,
  footer,
  scrollable = true,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  if (!visible) {
    return null;
  }
  return (
    <Overlay label={title} position="bottom" onClose={onClose}>
      <View
        style={[
          styles.sheet,
          !scrollable && { height },
          {
            backgroundColor: colors.elevated,
            paddingBottom: insets.bottom + spacing.sm,
          },
        ]}
      >
        <View style={styles.header}>
          <Typography variant="heading" style={styles.fill}>
            {title}
          </Typography>
          <IconButton
            icon={X}
            label={t('actions.close')}
            color={colors.secondaryText}
            onPress={onClose}
          />
        </View>
        {scrollable ? (
          <FormScrollView contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    marginTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  fill: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
