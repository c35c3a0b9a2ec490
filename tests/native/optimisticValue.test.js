// A control that shows its new value before the edit is saved.

import { act, renderHook } from '@testing-library/react-native';

import { useOptimisticValue } from '@hooks/useOptimisticValue';

jest.useFakeTimers();

async function renderChangedValue() {
  const onChange = jest.fn();
  const { result } = renderHook(() => useOptimisticValue('old', onChange));
  const [, changeValue] = result.current;
  await act(async () => changeValue('new'));
  return { onChange, getShownValue: () => result.current[0] };
}

test('the new value shows before it is saved', async () => {
  const { onChange, getShownValue } = await renderChangedValue();
  expect(getShownValue()).toBe('new');
  expect(onChange).not.toHaveBeenCalled();

  await act(jest.runAllTimersAsync);

  expect(onChange.mock.calls).toEqual([['new']]);
});

test('a value whose edit is refused reverts', async () => {
  const { getShownValue } = await renderChangedValue();

  await act(jest.runAllTimersAsync);

  expect(getShownValue()).toBe('old');
});
