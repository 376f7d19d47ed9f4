import type { GestureResponderEvent } from 'react-native';

/** From release to release: the platforms' 300 ms between taps, plus the second tap's duration. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;
/** In points. A finger does not land twice on the same pixel. */
export const DOUBLE_TAP_RADIUS = 24;

let previousTap = { timestamp: -Infinity, pageX: 0, pageY: 0, toggleLabel: '' };

/**
 * Records the tap, and returns whether it is the second half of a double tap.
 * That tap was aimed before the screen reacted to the first, so it must not
 * reach a control that has just appeared or moved under the finger.
 *
 * `toggleLabel` names a checkbox, which a second tap may toggle back. A press
 * without coordinates, from a screen reader or a keyboard, is never a double tap.
 */
export function detectDoubleTap(
  event: GestureResponderEvent | undefined,
  toggleLabel = '',
): boolean {
  if (!event?.nativeEvent.pageX) {
    return false;
  }
  // The native timestamp is unaffected by a JavaScript thread that is busy drawing the next screen.
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  const firstTap = previousTap;
  previousTap = { timestamp, pageX, pageY, toggleLabel };

  const isSameToggle =
    toggleLabel !== '' && toggleLabel === firstTap.toggleLabel;
  return (
    !isSameToggle &&
    timestamp - firstTap.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(pageX - firstTap.pageX, pageY - firstTap.pageY) <
      DOUBLE_TAP_RADIUS
  );
}
