// A line of the scope. Pressing it opens its editor.

import { Touchable } from '@components/common';

import { useBuilder } from '../BuilderContext';
import LineText from './LineText';
import { rowStyles } from './rowStyles';

const MAX_VISIBLE_TEXT_LINES = 6;

export default function LineRow({ line }) {
  const { openDialog } = useBuilder();
  return (
    <Touchable
      accessibilityHint="Edits this line"
      onPress={() => openDialog('editLine', { lineId: line.id })}
      style={rowStyles.line}
    >
      <LineText line={line} numberOfLines={MAX_VISIBLE_TEXT_LINES} />
    </Touchable>
  );
}
