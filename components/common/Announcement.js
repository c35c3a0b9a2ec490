// Has VoiceOver and TalkBack read `text`. Unlike a browser, neither announces the alert role.

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export default function Announcement({ text }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return null;
}
