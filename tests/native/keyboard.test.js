// Fields beside a phone's keyboard.

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { DialogScrollView } from '@components/common';
import AndroidFieldInput from '@components/common/FieldInput.android';

jest.useFakeTimers();

test('a dialog scrolls to a focused field that the keyboard would cover', () => {
  const field = { measureLayout: (ancestor, onSuccess) => onSuccess(0, 500, 200, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);
  const ref = createRef();
  render(<DialogScrollView ref={ref} />);
  const layoutEvent = { nativeEvent: { layout: { height: 300 } } };
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', layoutEvent);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }));

  expect(ref.current.scrollTo).toHaveBeenLastCalledWith({ y: 280 });
});

test('on Android, autoFocus waits for the window of the dialog', () => {
  const ref = createRef();
  render(<AndroidFieldInput ref={ref} autoFocus />);
  expect(ref.current.focus).not.toHaveBeenCalled();

  jest.runOnlyPendingTimers();

  expect(ref.current.focus).toHaveBeenCalledTimes(1);
});
