import { useWindowDimensions } from 'react-native';

/** In points, at a font scale of 1. */
const MIN_REGULAR_HEIGHT = 500;

/** Reports whether the window fits so few lines of text that the content needs the space of its header or icon. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
