// A group's room measurements. Each valid keystroke is saved, and measured lines follow it.

import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Dialog, ParsedField, Row, Text } from '@components/common';
import { findById } from '@lib/collections';
import { parsePercent } from '@lib/money';

import { useBuilder } from '../BuilderContext';
import LengthField from './LengthField';
import OpeningFields, { OPENING_LABELS } from './OpeningFields';
import RoomTotals from './RoomTotals';

const BLANK_ROOM = { lengthFt: null, widthFt: null, heightFt: null, openings: [], wastePct: 10 };
const TYPICAL_OPENINGS = [
  { kind: 'door', widthFt: 2.5, heightFt: 80 / 12, count: 1 },
  { kind: 'window', widthFt: 3, heightFt: 4, count: 1 },
];

function parseWastePct(text) {
  const percent = parsePercent(text);
  return percent === null ? null : Number(percent);
}

export default function RoomDialog({ workingCopy, groupId }) {
  const { commands, closeDialog } = useBuilder();
  const widthRef = useRef(null);
  const heightRef = useRef(null);
  const group = findById(workingCopy.groups, groupId);
  const room = group.room ?? BLANK_ROOM;

  const updateRoom = (fields) =>
    commands.updateDocument('groups', groupId, { room: { ...room, ...fields } });
  const bindField = (name) => ({
    value: room[name],
    onChange: (value) => updateRoom({ [name]: value }),
  });

  function replaceOpening(previous, next) {
    updateRoom({
      openings: room.openings.map((opening) => (opening === previous ? next : opening)),
    });
  }

  function removeOpening(removed) {
    const openings = room.openings.filter((opening) => opening !== removed);
    commands.replaceRoom(
      groupId,
      { ...room, openings },
      `${OPENING_LABELS[removed.kind]} removed.`,
    );
  }

  function clearRoom() {
    commands.replaceRoom(groupId, null, 'Measurements cleared.');
    closeDialog();
  }

  return (
    <Dialog
      title="Room measurements"
      subtitle={group.name}
      icon="resize-outline"
      onClose={closeDialog}
      secondaryAction={{ label: 'Clear', disabled: !group.room, onPress: clearRoom }}
      primaryAction={{ label: 'Done', onPress: closeDialog }}
    >
      <Text color="secondary">
        Type 12&apos; 6&quot; or 12.5. Floor, wall and trim lines fill in by themselves; a quantity
        you typed stays.
      </Text>
      <Row align="flex-start">
        <LengthField
          label="Length"
          autoFocus={!group.room}
          onNext={() => widthRef.current.focus()}
          {...bindField('lengthFt')}
        />
        <LengthField
          label="Width"
          ref={widthRef}
          onNext={() => heightRef.current.focus()}
          {...bindField('widthFt')}
        />
      </Row>
      <Row align="flex-start">
        <LengthField label="Height" ref={heightRef} {...bindField('heightFt')} />
        <ParsedField
          label="Waste"
          suffix="%"
          hint="For tile, plank and trim."
          parse={parseWastePct}
          invalidMessage="Enter a percentage from 0 to 100."
          style={styles.waste}
          {...bindField('wastePct')}
        />
      </Row>
      <RoomTotals room={room} />

      {room.openings.map((opening, index) => (
        <OpeningFields
          key={index}
          opening={opening}
          onChange={(next) => replaceOpening(opening, next)}
          onRemove={() => removeOpening(opening)}
        />
      ))}
      <Row wrap>
        {TYPICAL_OPENINGS.map((opening) => (
          <Button
            key={opening.kind}
            label={`Add ${opening.kind}`}
            icon="add"
            variant="secondary"
            isCompact
            onPress={() => updateRoom({ openings: [...room.openings, { ...opening }] })}
          />
        ))}
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  waste: { flex: 1 },
});
