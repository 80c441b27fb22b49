import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption, useCaptionHeight } from './Caption';
import { ChordName, type Align } from './ChordName';
import { useBeatsLeft, useCountdown, useNextChord } from './readouts';

/** At a scale of 1. */
export const NEXT_WIDTH_DP = 84;
const NAME_DP = 38;
const GAP_DP = 6;

type Props = { scale: number; align: Align; withBeats: boolean };

/** Each readout is a component of its own, so that a tick renders only its text. */
export const NextChord = memo(function Readouts({
  scale,
  align,
  withBeats,
}: Props): ReactElement {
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
      <Name scale={scale} align={align} />
      <View style={[styles[align], { height }]}>
        <Caption role="timer" scale={scale}>
          <Seconds />
        </Caption>
        {withBeats && (
          <Caption scale={scale}>
            <Beats />
          </Caption>
        )}
      </View>
    </View>
  );
});

function Name({ scale, align }: Omit<Props, 'withBeats'>): ReactElement {
  const next = useNextChord();
  return (
    <ChordName
      name={next?.name ?? 'End'}
      isChord={Boolean(next?.fingered)}
      spoken={next?.spoken}
      size={NAME_DP * scale}
      width={NEXT_WIDTH_DP * scale}
      align={align}
    />
  );
}

function Seconds(): string | null {
  return useCountdown();
}

function Beats(): string | null {
  const beats = useBeatsLeft();
  return beats === null ? null : `${beats} ${beats === 1 ? 'beat' : 'beats'}`;
}

const styles = StyleSheet.create({
  left: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  right: { alignItems: 'flex-end' },
});
