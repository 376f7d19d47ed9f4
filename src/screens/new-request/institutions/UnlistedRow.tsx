import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc, Typography } from '../../../components';
import { sizes, spacing } from '../../../themes';

interface UnlistedRowProps {
  name: string;
  detail?: string;
  right?: ReactNode;
}

export function UnlistedRow({ name, detail, right }: UnlistedRowProps) {
  return (
    <View style={styles.row}>
      <IconDisc icon={Share} tone="neutral" />
      <View accessible style={styles.text}>
        <Typography variant="medium">{name}</Typography>
        {detail && (
          <Typography variant="caption" color="secondary">
            {detail}
          </Typography>
        )}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
