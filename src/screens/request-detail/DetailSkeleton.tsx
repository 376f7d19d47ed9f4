import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components';
import { radii, spacing } from '../../themes';

function SkeletonRow({ discSize }: { discSize: number }) {
  return (
    <View style={styles.row}>
      <Skeleton width={discSize} height={discSize} radius={radii.full} />
      <View style={styles.lines}>
        <Skeleton width="50%" height={discSize * 0.38} />
        <Skeleton width="75%" height={12} />
      </View>
    </View>
  );
}

export function DetailSkeleton() {
  return (
    <SkeletonGroup style={styles.sections}>
      <SkeletonRow discSize={52} />
      <Skeleton height={144} radius={radii.card} />
      <Skeleton width={104} height={18} />
      <SkeletonRow discSize={40} />
      <SkeletonRow discSize={40} />
      <SkeletonRow discSize={40} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
