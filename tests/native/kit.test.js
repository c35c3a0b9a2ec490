// The kit components that hold state of their own.

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';

import { Dialog, ParsedField, showUndo, TextField, ToastHost } from '@components/common';
import { formatAmount, parseAmount } from '@lib/money';

function AmountField({ initialValue, onSave }) {
  const [value, setValue] = useState(initialValue);

  function saveValue(nextValue) {
    setValue(nextValue);
    onSave(nextValue);
  }

  return (
    <ParsedField
      label="Amount"
      value={value}
      onChange={saveValue}
      parse={parseAmount}
      format={formatAmount}
      invalidMessage="Enter an amount."
    />
  );
}

function typeAmount(initialValue, texts) {
  const onSave = jest.fn();
  render(<AmountField initialValue={initialValue} onSave={onSave} />);
  const input = screen.getByLabelText('Amount');
  texts.forEach((text) => fireEvent.changeText(input, text));
  return { input, onSave };
}

describe('ParsedField', () => {
  test('saves each keystroke that gives a new valid value', () => {
    const { onSave } = typeAmount(null, ['1', '12', '12.0']);
    expect(onSave.mock.calls).toEqual([['1.00'], ['12.00']]);
  });

  test('saves null for blank text', () => {
    expect(typeAmount('5.00', ['']).onSave).toHaveBeenLastCalledWith(null);
  });

  test('keeps the text as typed until it loses focus', () => {
    const { input } = typeAmount(null, ['1200']);
    expect(input).toHaveDisplayValue('1200');
    fireEvent(input, 'blur');
    expect(input).toHaveDisplayValue('1,200.00');
  });

  test('restores the earlier value while the text is invalid', () => {
    expect(typeAmount('500.00', ['12', '12x']).onSave).toHaveBeenLastCalledWith('500.00');
  });

  test('shows its error when it is left invalid', () => {
    fireEvent(typeAmount('500.00', ['12x']).input, 'blur');
    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
  });
});

describe('Dialog', () => {
  test('presses its primary action on Enter', () => {
    const onPress = jest.fn();
    render(
      <Dialog title="Rename" primaryAction={{ label: 'Save', onPress }}>
        <TextField label="Name" />
      </Dialog>,
    );
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('asks before closing over unsaved changes', () => {
    const onClose = jest.fn();
    render(<Dialog title="Rename" isDirty onClose={onClose} />);
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(onClose).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('leaves its Undo offer on the screen when it closes', () => {
    const renderPage = (dialog) => (
      <View>
        <ToastHost />
        {dialog}
      </View>
    );
    const onUndo = jest.fn();
    render(renderPage(<Dialog title="Edit line" />));
    act(() => showUndo('Line deleted.', onUndo));
    screen.rerender(renderPage(null));
    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    expect(onUndo).toHaveBeenCalledTimes(1);
  });
});
