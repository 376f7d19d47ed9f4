import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useTheme, type Tone } from '../../themes';
import { IconDisc } from '../badges/IconDisc';
import { FormScrollView } from '../layout/FormScrollView';
import { Typography } from '../typography/Typography';
import { Overlay } from './Overlay';

interface DialogProps extends PropsWithChildren {
  visible: boolean;
  onClose: () => void;
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
}

/** `children` are the controls, the main action first. One of them must close the dialog. */
export function Dialog({
  visible,
  onClose,
  icon,
  tone,
  title,
  message,
  children,
}: DialogProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  if (!visible) {
    return null;
  }
  return (
    <Overlay label={title} position="center" onClose={onClose}>
      <FormScrollView
        style={[
          styles.dialog,
          {
            backgroundColor: colors.elevated,
            borderColor: colors.border,
            marginBottom: insets.bottom + spacing.md,
          },
        ]}
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <IconDisc icon={icon} tone={tone} size={68} />
          <Typography variant="heading" align="center" style={styles.title}>
            {title}
          </Typography>
          {message ? (
            <Typography color="secondary" align="center">
              {message}
            </Typography>
          ) : null}
        </View>
        {children}
      </FormScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    marginTop: spacing.md,
    borderRadius: radii.dialog,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.xxl },
  heading: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  title: { paddingTop: spacing.xs },
});
