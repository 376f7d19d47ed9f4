import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../themes';
import type { ButtonAction } from '../buttons/Button';
import { LinkButton } from '../buttons/LinkButton';
import { Typography } from './Typography';

interface SectionTitleProps {
  title: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, action, style }: SectionTitleProps) {
  return (
    <View style={[styles.row, !action && styles.withoutAction, style]}>
      <Typography variant="strong" role="heading" style={styles.title}>
        {title}
      </Typography>
      {action && <LinkButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  withoutAction: { paddingTop: spacing.sm },
  title: { flex: 1 },
});
