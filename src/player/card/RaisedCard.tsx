import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../ui/size';
import { useCurrentSegment } from '../playerContext';
import { arrangeCard } from './arrangeCard';
import { ChordName } from './ChordName';
import { NextChord } from './NextChord';
import { useDisplay } from './readouts';

/** At a scale of 1. A flip phone's half is about square, and stacks the two chords. */
const NAME_DP = 104;
const IN_A_ROW: Size = { width: 250, height: 110 };
const STACKED: Size = { width: 150, height: 190 };
const NAME_SHARE_OF_ROW = 0.62;

/** For the raised half of a foldable: the chord, the next one and when it comes. */
export function RaisedCard(room: Size): ReactElement {
  const { name, spoken, fingered } = useDisplay(useCurrentSegment());
  const { isStacked, scale } = arrangeCard(room, IN_A_ROW, STACKED);
  return (
    <View
      style={[isStacked ? styles.stacked : styles.row, { height: room.height }]}
    >
      <View accessible role="group" aria-label={`Now: ${spoken}`}>
        <ChordName
          name={name}
          isChord={fingered !== null}
          size={NAME_DP * scale}
          width={room.width * (isStacked ? 1 : NAME_SHARE_OF_ROW)}
          align="center"
        />
      </View>
      <NextChord
        scale={scale}
        align={isStacked ? 'center' : 'left'}
        withBeats={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stacked: { alignItems: 'center', justifyContent: 'space-evenly' },
});
