// The switch that turns a built-in item on or off in its row.

import { Toggle } from '@components/common';
import { getItemTitle } from '@lib/library/items';

import { setBuiltInEnabled } from '../libraryService';

export default function BuiltInToggle({ tab, item }) {
  if (item.origin !== 'builtIn') return null;
  return (
    <Toggle
      label={`Use ${getItemTitle(item)}`}
      value={item.isInForce}
      onChange={(isEnabled) => setBuiltInEnabled(tab.collection, item.id, isEnabled)}
    />
  );
}
