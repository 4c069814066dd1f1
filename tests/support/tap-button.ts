import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

/** Longer than any double tap. */
const SEPARATE_TAP_DELAY_MS = 1000;
const DOUBLE_TAP_DELAY_MS = 200;

export function buildTouchEvent(pageY = 0) {
  return { nativeEvent: { pageX: 0, pageY, timestamp: performance.now() } };
}

/** Unlike `pressButton`, which presses as a screen reader does, a tap has a time and a position. */
export async function tapButton(
  name: string | RegExp,
  { delayMs = SEPARATE_TAP_DELAY_MS, pageY = 0 } = {},
) {
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
  const button = screen.getByRole('button', { name });
  fireEvent(button, 'pressIn', buildTouchEvent(pageY));
  await fireEventAsync.press(button);
}

/** Taps one position twice. By the second tap, `secondName` has replaced `firstName` there. */
export async function doubleTapButton(firstName: string | RegExp, secondName: string | RegExp) {
  await tapButton(firstName);
  await tapButton(secondName, { delayMs: DOUBLE_TAP_DELAY_MS });
}
