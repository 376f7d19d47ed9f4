import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../themes';
import { Card } from '../cards/Card';
import { Skeleton, SkeletonGroup } from '../feedback/Skeleton';

const ROW_COUNT = 6;

export function ListSkeleton({ hasPlainRows }: { hasPlainRows: boolean }) {
  const Row = hasPlainRows ? View : Card;

  return (
    <SkeletonGroup style={styles.rows}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} style={styles.row}>
          <Skeleton width={42} height={42} radius={radii.full} />
          <View style={styles.lines}>
            <Skeleton width="45%" height={15} />
            <Skeleton width="75%" height={12} />
          </View>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
