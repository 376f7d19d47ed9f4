import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../themes';

interface DiscProps extends PropsWithChildren {
  size: number;
  color: string;
}

/** A decorative circle, hidden from screen readers. */
export function Disc({ size, color, children }: DiscProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: color },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
