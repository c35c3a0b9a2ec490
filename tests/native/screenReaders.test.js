// The labels and announcements for VoiceOver and TalkBack.

import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner, TextField, Toggle } from '@components/common';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

test('the error of a field is announced', () => {
  render(<TextField label="Name" error="Name is required." />);

  expect(announceForAccessibility).toHaveBeenCalledWith('Name is required.');
});

test('an error banner is announced', () => {
  render(<Banner tone="danger" title="Not sent" message="Check the address." />);

  expect(announceForAccessibility).toHaveBeenCalledWith('Not sent. Check the address.');
});

test('an information banner does not interrupt', () => {
  render(<Banner message="Version 1 was sent." />);

  expect(announceForAccessibility).not.toHaveBeenCalled();
});

test('a switch passes its label to the native control', () => {
  render(<Toggle label="Cover page" value />);

  expect(screen.root.props.accessibilityLabel).toBe('Cover page');
});
