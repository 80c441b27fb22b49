import { useMemo, type ReactElement } from 'react';
import { chordTimes } from '../../chart/chordTimes';
import {
  keyAt,
  partIndexAt,
  partReach,
  rehearsalPartName,
} from '../../chart/lookups';
import { chartAsShown, type ChartSheetProps } from '../../chart/view';
import { displayChord, displayKey } from '../../theory/display';
import { Details } from '../../ui/Details';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { easiestShape } from '../shapes';
import { ShapeGrid, type Diagram } from './ShapeGrid';

const MAX_LARGE_DIAGRAMS = 4;

/** One grip for each chord of the part at `atMs`, in the order they come. */
export function SongChordsSheet({
  chart,
  view,
  atMs,
  onClose,
}: ChartSheetProps): ReactElement {
  const part = partIndexAt(chart, atMs);
  const key = keyAt(chart, atMs);
  const times = useMemo(
    () =>
      chordTimes(
        chartAsShown(chart, view.simpleChords).segments,
        partReach(chart, part),
      ),
    [chart, part, view.simpleChords],
  );
  const diagrams = times.flatMap(({ chord }): Diagram[] => {
    const { name, numeral, spoken, fingered } = displayChord(chord, key, view);
    const shape = easiestShape(fingered);
    const above = <Text variant="title">{name}</Text>;
    const below = <Text tone="pencil">{numeral}</Text>;
    return shape ? [{ shape, spokenName: spoken, above, below }] : [];
  });

  return (
    <Sheet title="Chords in this song" onClose={onClose}>
      <Details
        items={[
          rehearsalPartName(chart, part),
          key && displayKey(key, view),
          view.capo > 0 && `capo ${view.capo}`,
        ]}
      />
      {diagrams.length === 0 && (
        <Text tone="pencil">No chords were heard in this recording.</Text>
      )}
      <ShapeGrid
        diagrams={diagrams}
        size={diagrams.length > MAX_LARGE_DIAGRAMS ? 'small' : 'large'}
        leftHanded={view.leftHanded}
      />
    </Sheet>
  );
}
