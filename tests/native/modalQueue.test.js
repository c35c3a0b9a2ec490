// The order in which iOS presents modals.

import { act, renderHook } from '@testing-library/react-native';

const { useModalQueue } = jest.requireActual('../../components/common/useModalQueue.ios');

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
