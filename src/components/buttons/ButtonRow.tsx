import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../themes';

const MIN_BUTTON_WIDTH = 124;

/** Gives its buttons equal widths, and stacks them when large text leaves too little room. */
export function ButtonRow({ children }: { children: ReactElement[] }) {
  const { fontScale } = useWindowDimensions();
  const buttonStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_BUTTON_WIDTH * fontScale,
  };

  return (
    <View style={styles.row}>
      {children.map((button, index) => (
        <View key={index} style={buttonStyle}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
});
