import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;
/** In points. */
const DOUBLE_TAP_DISTANCE = 24;

interface Press {
  controlId: string;
  timestampMs: number;
  pageX: number;
  pageY: number;
  /** Only a browser reports it: 1 for a single click, 0 for a key press. */
  clickCount: number | undefined;
}

let previousPress: Press | undefined;

function isSecondTapOnOtherControl(press: Press): boolean {
  return (
    previousPress !== undefined &&
    press.controlId !== previousPress.controlId &&
    (press.clickCount === undefined || press.clickCount > 1) &&
    press.timestampMs - previousPress.timestampMs < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(press.pageX - previousPress.pageX, press.pageY - previousPress.pageY) <
      DOUBLE_TAP_DISTANCE
  );
}

/**
 * Returns the press handler of one control. It ignores the second tap of a double tap whose first
 * tap revealed this control, which would otherwise change a value that the user has not yet seen.
 */
export function usePressHandler(onPress: () => void): (event?: GestureResponderEvent) => void {
  const controlId = useId();
  return (event) => {
    if (event) {
      const { pageX, pageY, detail }: { pageX: number; pageY: number; detail?: number } =
        event.nativeEvent;
      const press = { controlId, timestampMs: event.timeStamp, pageX, pageY, clickCount: detail };
      if (isSecondTapOnOtherControl(press)) return;
      previousPress = press;
    }
    onPress();
  };
}
