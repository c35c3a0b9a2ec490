// The order in which iOS presents modals.

import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';

import { ActionMenu } from '@components/common';
import { runAfterDismissal } from '@components/common/modalQueue';

const iosQueue = jest.requireActual('../../components/common/modalQueue.ios');
const { useModalQueue } = iosQueue;

jest.useFakeTimers();

const finishDismissals = () => act(() => jest.runOnlyPendingTimers());

beforeEach(() => {
  finishDismissals();
});

test('a single modal is presented at once', () => {
  expect(renderHook(useModalQueue).result.current.canPresent).toBe(true);
});

test('a modal waits while another is open', () => {
  renderHook(useModalQueue);
  const { result } = renderHook(useModalQueue);

  finishDismissals();

  expect(result.current.canPresent).toBe(false);
});

test('a modal that replaces another is presented after its dismissal', () => {
  renderHook(useModalQueue).unmount();
  const { result } = renderHook(useModalQueue);
  expect(result.current.canPresent).toBe(false);

  finishDismissals();

  expect(result.current.canPresent).toBe(true);
});

test('the action of a menu runs after its dismissal', () => {
  runAfterDismissal.mockImplementationOnce(iosQueue.runAfterDismissal);
  const onPress = jest.fn();
  render(<ActionMenu label="Products" actions={[{ label: 'Export', onPress }]} />);
  fireEvent.press(screen.getByRole('button', { name: 'Products' }));
  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
  expect(onPress).not.toHaveBeenCalled();

  finishDismissals();

  expect(onPress).toHaveBeenCalledTimes(1);
});
