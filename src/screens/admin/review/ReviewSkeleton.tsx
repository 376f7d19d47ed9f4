import { StyleSheet } from 'react-native';
import { Card, Row, Skeleton, SkeletonGroup } from '../../../components';
import { radii } from '../../../themes';

function AddressSkeleton() {
  return (
    <Card compact gap="md" style={styles.column}>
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
    <SkeletonGroup gap="md">
      <Skeleton width="70%" height={24} radius={radii.full} />
      <Card compact gap="md">
        <Skeleton height={190} />
        <Skeleton width="50%" height={14} />
      </Card>
      <Row gap="sm" align="stretch">
        <AddressSkeleton />
        <AddressSkeleton />
      </Row>
      <Card compact gap="md">
        <Skeleton width="70%" height={16} />
        <Skeleton width="45%" height={16} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
