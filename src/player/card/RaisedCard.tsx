import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../layout';
import { useCurrentSegment } from '../playerContext';
import { ChordName } from './ChordName';
import { NextChord } from './NextChord';
import { useDisplay } from './readouts';

/** At a scale of 1. */
const CARD: Size = { width: 250, height: 110 };
const NAME_DP = 96;
const NAME_WIDTH_SHARE = 0.62;

/** For the raised half of a foldable: the chord, the next one and when it comes. */
export function RaisedCard({ width, height }: Size): ReactElement {
  const { name, spoken } = useDisplay(useCurrentSegment());
  const scale = Math.min(width / CARD.width, height / CARD.height);
  return (
    <View style={[styles.card, { height }]}>
      <View accessible role="group" aria-label={`Now: ${spoken}`}>
        <ChordName
          name={name}
          size={NAME_DP * scale}
          width={width * NAME_WIDTH_SHARE}
          align="center"
        />
      </View>
      <NextChord scale={scale} align="left" withBeats={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
