import { StyleSheet } from 'react-native';
import { Card, Column, Skeleton, SkeletonGroup } from '../../components';
import { radii, spacing } from '../../themes';

export function HomeSkeleton() {
  return (
    <SkeletonGroup style={styles.stack}>
      <Card gap="xxl">
        <Skeleton width={92} height={24} radius={radii.full} />
        <Skeleton width="70%" height={34} />
        <Skeleton width="58%" height={54} />
        <Skeleton height={6} />
        <Skeleton width="84%" height={16} />
      </Card>
      <Skeleton width={72} height={18} style={styles.sectionTitle} />
      {['62%' as const, '48%' as const].map(width => (
        <Card key={width} style={styles.row}>
          <Skeleton width={44} height={48} />
          <Column fill gap="sm">
            <Skeleton width={width} height={16} />
            <Skeleton width="80%" height={12} />
            <Skeleton width={92} height={22} radius={radii.full} />
          </Column>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  sectionTitle: { marginTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
});
