// Makes virtualized lists render their next rows on a timer.
//
// By default they wait for an idle callback. After a scroll, Chromium can withhold that until the
// next frame, which leaves the list stopped at its first rows.

import { InteractionManager } from 'react-native';

const BATCH_DEADLINE_MS = 8;

export function configureListScheduling() {
  InteractionManager.setDeadline(BATCH_DEADLINE_MS);
}
