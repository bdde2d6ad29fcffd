import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

let timestampMs = 0;

function pressControl(testId: string, delayMs: number, pageY: number) {
  timestampMs += delayMs;
  fireEvent.press(screen.getByTestId(testId), {
    timeStamp: timestampMs,
    nativeEvent: { pageX: 100, pageY },
  });
}

test.each([
  { testId: 'second', delayMs: 150, pageY: 205, expectedIds: ['first'] },
  { testId: 'second', delayMs: 400, pageY: 205, expectedIds: ['first', 'second'] },
  { testId: 'second', delayMs: 150, pageY: 250, expectedIds: ['first', 'second'] },
  { testId: 'first', delayMs: 150, pageY: 205, expectedIds: ['first', 'first'] },
])(
  'a press on $testId at pageY $pageY, $delayMs ms after one at 200, calls $expectedIds',
  ({ testId, delayMs, pageY, expectedIds }) => {
    const pressedIds = [];
    render(
      <>
        {['first', 'second'].map((id) => (
          <Touchable key={id} testID={id} onPress={() => pressedIds.push(id)} />
        ))}
      </>,
    );
    pressControl('first', 1_000, 200);
    pressControl(testId, delayMs, pageY);
    expect(pressedIds).toEqual(expectedIds);
  },
);

test('a click without coordinates, from TalkBack or a keyboard, is never ignored', () => {
  const onPress = jest.fn();
  render(
    <>
      <Touchable testID="first" onPress={jest.fn()} />
      <Touchable testID="second" onPress={onPress} />
    </>,
  );
  pressControl('first', 1_000, 200);
  fireEvent.press(screen.getByTestId('second'), { timeStamp: timestampMs + 50, nativeEvent: {} });
  expect(onPress).toHaveBeenCalledTimes(1);
});
