import {
  useWindowDimensions,
  View,
  type FlexStyle,
  type ViewProps,
} from 'react-native';
import { spacing } from '../../themes';

/** A spacing token, or a number of points. */
export type Gap = keyof typeof spacing | number;

export function resolveGap(gap: Gap | undefined): number | undefined {
  return typeof gap === 'string' ? spacing[gap] : gap;
}

interface FlexProps extends ViewProps {
  gap?: Gap;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({
  gap,
  align: alignItems,
  justify: justifyContent,
  fill,
  style,
  ...viewProps
}: FlexProps) {
  const flex = fill ? 1 : undefined;
  const layout = { gap: resolveGap(gap), alignItems, justifyContent, flex };
  return <View {...viewProps} style={[layout, style]} />;
}

interface RowProps extends FlexProps {
  wrap?: boolean;
  /** Replaces `gap` between wrapped lines. */
  rowGap?: Gap;
}

/** Centres its children vertically, unless `align` is set. */
export function Row({ wrap, rowGap, style, ...props }: RowProps) {
  const layout: FlexStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    rowGap: resolveGap(rowGap),
  };
  return <Column align="center" {...props} style={[layout, style]} />;
}

/** Returns the style of a wrapping row's child that grows, and wraps if it gets less than `minWidth` times the font scale. */
export function useWrappingStyle(minWidth: number): FlexStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
}
