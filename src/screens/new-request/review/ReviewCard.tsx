import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, FieldMessage, Typography } from '../../../components';
import { spacing } from '../../../themes';
import { ChangeLink } from './ChangeLink';

interface ReviewCardProps extends PropsWithChildren {
  heading?: { title: string } & ComponentProps<typeof ChangeLink>;
  /** Why the card's content cannot be submitted. */
  error: string | undefined;
}

export function ReviewCard({ heading, error, children }: ReviewCardProps) {
  return (
    <Card stripe={error ? 'danger' : undefined} style={styles.card}>
      {heading && (
        <View style={styles.heading}>
          <Typography variant="caption" color="secondary" style={styles.title}>
            {heading.title}
          </Typography>
          <ChangeLink step={heading.step} />
        </View>
      )}
      {children}
      {error && <FieldMessage message={error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  // Negative margins keep the link's 44-point target without enlarging the card.
  heading: { flexDirection: 'row', alignItems: 'center', marginVertical: -12 },
  title: { flex: 1 },
});
