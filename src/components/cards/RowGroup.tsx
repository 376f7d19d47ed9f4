import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children);

  return (
    <Card style={styles.group}>
      {rows.flatMap((row, index) =>
        index === 0 ? row : [<Divider key={`divider-${index}`} />, row],
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 2 },
});
