interface Tap {
  readonly timeStamp: number;
  readonly nativeEvent: { readonly pageX: number; readonly pageY: number };
}

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_POINTS = 24;

let watched: Tap | undefined;

export function watchForSlip({ timeStamp, nativeEvent: { pageX, pageY } }: Tap): void {
  watched = { timeStamp, nativeEvent: { pageX, pageY } };
}

/** Whether this is the second half of a double tap that the watched tap began. */
export function isSlip({ timeStamp, nativeEvent: { pageX, pageY } }: Tap): boolean {
  if (!watched) return false;
  const points = Math.hypot(pageX - watched.nativeEvent.pageX, pageY - watched.nativeEvent.pageY);
  return Math.abs(timeStamp - watched.timeStamp) < DOUBLE_TAP_MS && points < DOUBLE_TAP_POINTS;
}
