// Double taps on a phone, where the second tap can land on another control.

import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@components/common';

jest.unmock('@components/common/repeatedTaps');

const FIRST_TAP = { pageX: 300, pageY: 800, timestamp: 1000 };

/** Presses Preview with FIRST_TAP and Send with `secondTap`. Returns the handler of Send. */
function pressPreviewThenSend(secondTap, sendProps) {
  const onSend = jest.fn();
  render(
    <>
      <Button label="Preview" onPress={jest.fn()} />
      <Button label="Send" onPress={onSend} {...sendProps} />
    </>,
  );
  fireEvent.press(screen.getByText('Preview'), { nativeEvent: FIRST_TAP });
  fireEvent.press(screen.getByText('Send'), { nativeEvent: secondTap });
  return onSend;
}

test('the second tap of a double tap is ignored', () => {
  expect(pressPreviewThenSend({ pageX: 305, pageY: 796, timestamp: 1200 })).not.toHaveBeenCalled();
});

test.each([
  ['a later tap at the same coordinates', { ...FIRST_TAP, timestamp: 1500 }],
  ['an immediate tap at other coordinates', { ...FIRST_TAP, pageY: 750, timestamp: 1200 }],
  ['a press without coordinates', {}],
])('%s is accepted', (_description, secondTap) => {
  expect(pressPreviewThenSend(secondTap)).toHaveBeenCalledTimes(1);
});

test('a repeatable control accepts the second tap', () => {
  const onSend = pressPreviewThenSend({ ...FIRST_TAP, timestamp: 1200 }, { isRepeatable: true });
  expect(onSend).toHaveBeenCalledTimes(1);
});
