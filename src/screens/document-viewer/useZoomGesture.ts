import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '../../themes';
import { initialZoom, panZoom, scaleZoom, type Size, type Zoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;

export function useZoomGesture(viewport: Size) {
  const zoom = useSharedValue(initialZoom);

  function animateZoom({ scale, x, y }: Zoom) {
    'worklet';
    zoom.set(withTiming({ scale, x, y }, { duration: durations.short }));
  }

  const pinch = usePinchGesture({
    testID: 'pinch',
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x, y }, viewport));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX: x, changeY: y }) => {
      zoom.set(panZoom(zoom.get(), { x, y }, viewport));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      animateZoom(
        zoom.get().scale > 1
          ? initialZoom
          : scaleZoom(initialZoom, DOUBLE_TAP_SCALE, { x, y }, viewport),
      );
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    zoomStyle: useAnimatedStyle(() => {
      const { scale, x, y } = zoom.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    zoomBy(factor: number) {
      const center = { x: viewport.width / 2, y: viewport.height / 2 };
      animateZoom(scaleZoom(zoom.get(), factor, center, viewport));
    },
    resetZoom: () => zoom.set(initialZoom),
  };
}
