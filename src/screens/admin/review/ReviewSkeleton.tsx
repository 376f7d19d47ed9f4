import { StyleSheet } from 'react-native';
import { Card, Row, Skeleton, SkeletonGroup } from '../../../components';
import { radii, spacing } from '../../../themes';

function AddressSkeleton() {
  return (
    <Card style={[styles.card, styles.column]}>
      <Skeleton width="45%" height={12} />
      <Skeleton width="85%" height={14} />
      <Skeleton width="55%" height={14} />
      <Skeleton width="65%" height={14} />
      <Skeleton width="90%" height={14} />
    </Card>
  );
}

export function ReviewSkeleton() {
  return (
    <SkeletonGroup style={styles.sections}>
      <Skeleton width="70%" height={24} radius={radii.full} />
      <Card style={styles.card}>
        <Skeleton height={190} />
        <Skeleton width="50%" height={14} />
      </Card>
      <Row gap="sm" align="stretch">
        <AddressSkeleton />
        <AddressSkeleton />
      </Row>
      <Card style={styles.card}>
        <Skeleton width="70%" height={16} />
        <Skeleton width="45%" height={16} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  column: { flex: 1 },
  card: { gap: spacing.md, padding: spacing.md },
});
