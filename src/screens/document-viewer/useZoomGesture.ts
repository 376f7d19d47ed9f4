import { useRef, useState } from 'react';
import { Animated } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { durations, useReducedMotion } from '../../themes';
import { initialZoom, panZoom, scaleZoom, type Size, type Zoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const ZOOM_PROPERTIES = ['scale', 'x', 'y'] as const;

export function useZoomGesture(viewport: Size) {
  const isMotionReduced = useReducedMotion();
  const zoom = useRef(initialZoom);
  const [values] = useState(() => ({
    scale: new Animated.Value(initialZoom.scale),
    x: new Animated.Value(initialZoom.x),
    y: new Animated.Value(initialZoom.y),
  }));

  function setZoom(target: Zoom) {
    zoom.current = target;
    ZOOM_PROPERTIES.forEach(name => values[name].setValue(target[name]));
  }

  function animateZoom(target: Zoom) {
    zoom.current = target;
    const duration = isMotionReduced ? 0 : durations.short;
    ZOOM_PROPERTIES.forEach(name =>
      Animated.timing(values[name], {
        toValue: target[name],
        duration,
        useNativeDriver: false,
      }).start(),
    );
  }

  const pinch = usePinchGesture({
    testID: 'pinch',
    disableReanimated: true,
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) =>
      setZoom(scaleZoom(zoom.current, scaleChange, { x, y }, viewport)),
  });
  const pan = usePanGesture({
    averageTouches: true,
    disableReanimated: true,
    onUpdate: ({ changeX: x, changeY: y }) =>
      setZoom(panZoom(zoom.current, { x, y }, viewport)),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    disableReanimated: true,
    onActivate: ({ x, y }) =>
      animateZoom(
        zoom.current.scale > 1
          ? initialZoom
          : scaleZoom(initialZoom, DOUBLE_TAP_SCALE, { x, y }, viewport),
      ),
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    zoomStyle: {
      transform: [
        { translateX: values.x },
        { translateY: values.y },
        { scale: values.scale },
      ],
    },
    zoomBy(factor: number) {
      const center = { x: viewport.width / 2, y: viewport.height / 2 };
      animateZoom(scaleZoom(zoom.current, factor, center, viewport));
    },
    resetZoom: () => setZoom(initialZoom),
  };
}
