import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../themes';

const NOTCH_DEPTH = 40;
const NOTCH_HALF_WIDTH = 52;

function createTopEdgePath(width: number): string {
  const center = width / 2;
  return [
    `M0 0.5H${center - NOTCH_HALF_WIDTH}`,
    `C${center - 32} 0.5 ${center - 38} ${NOTCH_DEPTH} ${center} ${NOTCH_DEPTH}`,
    `S${center + 32} 0.5 ${center + NOTCH_HALF_WIDTH} 0.5`,
    `H${width}`,
  ].join('');
}

/** The bar's surface, with a notch in the middle of its top edge. The notch is opaque, so content that scrolls beneath it is hidden. */
export function TabBarBackground({ height }: { height: number }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const topEdge = createTopEdgePath(width);

  return (
    <View
      aria-hidden
      style={[styles.background, { backgroundColor: colors.background }]}
    >
      <Svg width={width} height={height}>
        <Path d={`${topEdge}V${height}H0Z`} fill={colors.surface} />
        <Path d={topEdge} fill="none" stroke={colors.border} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', bottom: 0, left: 0 },
});
