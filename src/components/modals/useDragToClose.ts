import { useRef, useState } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import { useServices } from '../../hooks/useServices';
import { durations, useReducedMotion } from '../../themes';

const CLOSE_DISTANCE = 80;

/**
 * Returns the handlers for a drag handle and the offset that follows the finger.
 * The offset returns to 0 after each drag, since `onClose` may keep the sheet open.
 */
export function useDragToClose(onClose: () => void) {
  const isMotionReduced = useReducedMotion();
  const { hasNativeDriver } = useServices().animation;
  const [translateY] = useState(() => new Animated.Value(0));
  const startY = useRef(0);

  function getDistance(event: GestureResponderEvent): number {
    return Math.max(0, event.nativeEvent.pageY - startY.current);
  }

  function resetOffset() {
    if (isMotionReduced) {
      translateY.setValue(0);
      return;
    }
    Animated.timing(translateY, {
      toValue: 0,
      duration: durations.short,
      useNativeDriver: hasNativeDriver,
    }).start();
  }

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: event => {
      startY.current = event.nativeEvent.pageY;
    },
    onResponderMove: event => translateY.setValue(getDistance(event)),
    onResponderTerminationRequest: () => false,
    onResponderTerminate: resetOffset,
    onResponderRelease: event => {
      resetOffset();
      if (getDistance(event) >= CLOSE_DISTANCE) {
        onClose();
      }
    },
  };

  return { dragHandlers, translateY };
}
