import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption, useCaptionHeight } from './Caption';
import { ChordName, type Align } from './ChordName';
import { useBeatsLeft, useCountdown, useNextChord } from './readouts';

/** At a scale of 1. */
export const NEXT_WIDTH_DP = 84;
const NAME_DP = 38;
const GAP_DP = 6;

type Props = { scale: number; align: Align; withBeats: boolean };

export function NextChord({ scale, align, withBeats }: Props): ReactElement {
  const next = useNextChord();
  const height = useCaptionHeight(withBeats ? 2 : 1, scale);
  return (
    <View
      role="group"
      aria-label="Next chord"
      style={[styles[align], { gap: GAP_DP * scale }]}
    >
      <Caption variant="label" scale={scale}>
        Next
      </Caption>
      <ChordName
        name={next?.name ?? 'End'}
        isChord={Boolean(next?.fingered)}
        spoken={next?.spoken}
        size={NAME_DP * scale}
        width={NEXT_WIDTH_DP * scale}
        align={align}
      />
      <View style={[styles[align], { height }]}>
        <Seconds scale={scale} />
        {withBeats && <Beats scale={scale} />}
      </View>
    </View>
  );
}

function Seconds({ scale }: { scale: number }): ReactElement {
  return (
    <Caption role="timer" scale={scale}>
      {useCountdown()}
    </Caption>
  );
}

function Beats({ scale }: { scale: number }): ReactElement | null {
  const beats = useBeatsLeft();
  return beats === null ? null : (
    <Caption scale={scale}>{beats === 1 ? '1 beat' : `${beats} beats`}</Caption>
  );
}

const styles = StyleSheet.create({
  left: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  right: { alignItems: 'flex-end' },
});
