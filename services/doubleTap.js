const WITHIN_MS = 350;
const WITHIN_POINTS = 24;

let last = {};

// Notes a press, and answers the control that took the first half if this is the second half of a double tap.
export function firstHalfOfDoubleTap(event, control) {
  const { pageX: x, pageY: y, pointerType, detail } = event?.nativeEvent ?? {};
  const first = last;
  last = { control, x, y, time: event?.timeStamp };

  // A keyboard has no position, and a mouse counts its own clicks.
  if (!x || (pointerType === "mouse" && detail < 2)) return null;
  const isClose = Math.hypot(x - first.x, y - first.y) < WITHIN_POINTS;
  return isClose && last.time - first.time < WITHIN_MS ? first.control : null;
}
