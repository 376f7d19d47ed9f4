import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption, Card, FieldMessage } from '../../../components';
import { ChangeLink } from './ChangeLink';

interface ReviewCardProps extends PropsWithChildren {
  heading?: { title: string } & ComponentProps<typeof ChangeLink>;
  /** Why the card's content cannot be submitted. */
  error: string | undefined;
}

export function ReviewCard({ heading, error, children }: ReviewCardProps) {
  return (
    <Card stripe={error ? 'danger' : undefined} gap="sm">
      {heading && (
        <View style={styles.heading}>
          <Caption style={styles.title}>{heading.title}</Caption>
          <ChangeLink step={heading.step} />
        </View>
      )}
      {children}
      {error && <FieldMessage message={error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Negative margins keep the link's 44-point target without enlarging the card.
  heading: { flexDirection: 'row', alignItems: 'center', marginVertical: -12 },
  title: { flex: 1 },
});
