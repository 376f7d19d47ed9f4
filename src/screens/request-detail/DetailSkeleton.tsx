import { StyleSheet } from 'react-native';
import { Column, Row, Skeleton, SkeletonGroup } from '../../components';
import { radii, spacing } from '../../themes';

function SkeletonRow({ discSize }: { discSize: number }) {
  return (
    <Row gap="md">
      <Skeleton width={discSize} height={discSize} radius={radii.full} />
      <Column fill gap="sm">
        <Skeleton width="50%" height={discSize * 0.38} />
        <Skeleton width="75%" height={12} />
      </Column>
    </Row>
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
});
