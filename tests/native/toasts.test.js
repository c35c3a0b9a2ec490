// Where toasts show, and how they are dismissed.

import { act, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { showUndo, ToastHost } from '@components/common';

import { renderApp } from './renderApp';
import { pressButton } from './support/buttons';

const getClearance = () =>
  StyleSheet.flatten(screen.UNSAFE_getByType(Toast).parent.props.style).bottom;

test('a toast stays above the keyboard', () => {
  useKeyboardState.mockImplementationOnce((select) => select({ isVisible: true, height: 336 }));

  render(<ToastHost />);

  expect(getClearance()).toBeGreaterThan(336);
});

test('a toast shows lower on a screen without bottom controls', async () => {
  await renderApp({ path: '/pipeline' });
  const pipelineClearance = getClearance();

  await pressButton('Sync: saved');
  await screen.findByText('Everything is saved');

  expect(getClearance()).toBeLessThan(pipelineClearance);
});

test('an Undo offer can be dismissed', async () => {
  render(<ToastHost />);
  act(() => showUndo('Line deleted.', jest.fn()));

  await pressButton('Hide notice');

  expect(screen.queryByText('Line deleted.')).toBeNull();
});
