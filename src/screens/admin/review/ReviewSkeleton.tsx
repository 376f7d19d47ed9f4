import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../../components';
import { radii, spacing } from '../../../themes';

export function ReviewSkeleton() {
  return (
    <SkeletonGroup style={styles.sections}>
      <Skeleton width="70%" height={24} radius={radii.full} />
      <Skeleton height={244} radius={radii.card} />
      <View style={styles.columns}>
        <Skeleton width="49%" height={148} radius={radii.card} />
        <Skeleton width="49%" height={148} radius={radii.card} />
      </View>
      <Skeleton height={96} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  columns: { flexDirection: 'row', justifyContent: 'space-between' },
});
