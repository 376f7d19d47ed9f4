import type { GestureResponderEvent } from 'react-native';

/** From release to release: the platforms' 300 ms between taps, plus the second tap's duration. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;
/** In points. A finger does not land twice on the same pixel. */
export const DOUBLE_TAP_RADIUS = 24;

let previousTap = { timeStamp: -Infinity, pageX: 0, pageY: 0, toggleLabel: '' };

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
  // `timeStamp` is the time of the native touch, so a busy JavaScript thread does not change it.
  const { timeStamp } = event;
  const { pageX, pageY } = event.nativeEvent;
  const firstTap = previousTap;
  previousTap = { timeStamp, pageX, pageY, toggleLabel };

  const isSameToggle =
    toggleLabel !== '' && toggleLabel === firstTap.toggleLabel;
  return (
    !isSameToggle &&
    timeStamp - firstTap.timeStamp < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(pageX - firstTap.pageX, pageY - firstTap.pageY) <
      DOUBLE_TAP_RADIUS
  );
}
