// Ties a line's quantity to one of its room's measurements.

import { Checkbox, Dropdown, Text } from '@components/common';
import { listMeasuresForUnit, MEASURE_LABELS, measureRoom } from '@lib/scope/room';

import { useBuilder } from '../BuilderContext';

export default function MeasureFields({ line, room }) {
  const { commands } = useBuilder();
  const measurements = measureRoom(room);
  const unitMeasures = listMeasuresForUnit(line.unit);
  const knownMeasures = unitMeasures.filter((measure) => measurements[measure] !== null);
  const isFollowing = !line.isQuantityTyped && unitMeasures.includes(line.measure);
  const activeMeasure = isFollowing ? line.measure : null;

  if (knownMeasures.length === 0) {
    return (
      isFollowing && (
        <Text variant="caption">Measure the room, and this quantity fills in by itself.</Text>
      )
    );
  }

  function selectMeasure(measure) {
    if (measure !== activeMeasure) commands.setLineMeasure(line.id, measure);
  }

  const options = knownMeasures.map((measure) => ({
    value: measure,
    label: MEASURE_LABELS[measure],
  }));
  return (
    <>
      <Dropdown
        label="Quantity from the room"
        options={[{ value: null, label: 'Not used' }, ...options]}
        value={activeMeasure}
        onChange={selectMeasure}
      />
      {isFollowing && room.wastePct > 0 && (
        <Checkbox
          label={`Add ${room.wastePct}% waste`}
          value={line.hasWaste}
          onChange={(hasWaste) => commands.updateDocument('lines', line.id, { hasWaste })}
        />
      )}
    </>
  );
}
