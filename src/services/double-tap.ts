import type { GestureResponderEvent } from 'react-native';

/** A tap this soon after another and this close to it, in points, was not aimed at what is there by then. */
const DOUBLE_TAP = { withinMs: 400, withinDistance: 40 };

let lastTap = { x: 0, y: 0, atMs: -Infinity };

/** Whether a press is the second half of a double tap, on the same control or on one that has taken its place. */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  // A press by keyboard or screen reader has no place.
  if (!event?.nativeEvent.pageX) return false;
  // The touch's own time, since drawing the next screen may have kept it waiting. A browser spells it timeStamp.
  const { pageX: x, pageY: y, timestamp: atMs = event.timeStamp } = event.nativeEvent;
  const isSecond =
    Math.abs(atMs - lastTap.atMs) < DOUBLE_TAP.withinMs &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP.withinDistance;
  if (!isSecond) lastTap = { x, y, atMs };
  return isSecond;
}
