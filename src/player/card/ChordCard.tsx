import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { easiestShape } from '../../guitar/shapes';
import { Fretboard } from '../../guitar/ui/Fretboard';
import { spacing } from '../../theme/tokens';
import type { ChordDisplay } from '../../theory/display';
import { speak } from '../../theory/spoken';
import type { Size } from '../../ui/size';
import { Touchable } from '../../ui/Touchable';
import { askForShapes } from '../actions';
import { useCurrentSegment, usePlayer } from '../playerContext';
import { arrangeCard } from './arrangeCard';
import { Caption, useCaptionHeight } from './Caption';
import { ChordName } from './ChordName';
import { NEXT_WIDTH_DP, NextChord } from './NextChord';
import { useDisplay } from './readouts';

/** At a scale of 1, which fills a phone 390 dp wide. */
const NAME_DP = 96;
const DESCENDER_DP = 13;
const DIAGRAM_DP = 104;
const IN_A_ROW: Size = { width: 358, height: 118 };
/** In a tall column: the name, the diagram and the next chord, one under another. */
const STACKED: Size = { width: 145, height: 350 };

/** The card is as large as fits in `width` and `maxHeight`. */
export function ChordCard({
  width,
  maxHeight,
}: {
  width: number;
  maxHeight: number;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { deck } = usePlayer();
  const leftHanded = useAppSelector(({ prefs }) => prefs.leftHanded);
  const chord = useDisplay(useCurrentSegment());

  const { isStacked, scale } = arrangeCard(
    { width, height: maxHeight },
    IN_A_ROW,
    STACKED,
  );
  const diagramWidth = Math.round(DIAGRAM_DP * scale);
  const spare = width - IN_A_ROW.width * scale;
  const nameWidth = Math.floor(
    isStacked
      ? width
      : width - diagramWidth - NEXT_WIDTH_DP * scale - spare / 2,
  );
  const captionHeight = useCaptionHeight(2, scale);
  const openShapes = (): void => dispatch(askForShapes(deck.positionMs()));

  return (
    <View style={isStacked ? styles.stacked : styles.row}>
      <Touchable
        aria-label={spokenCard(chord)}
        accessibilityHint="Shows its shapes while paused"
        onPress={openShapes}
      >
        <ChordName
          name={chord.name}
          isChord={chord.fingered !== null}
          numeral={chord.fingered ? chord.numeral : undefined}
          size={NAME_DP * scale}
          width={nameWidth}
          align="left"
        />
        <View
          style={[
            styles.details,
            {
              width: nameWidth,
              height: captionHeight,
              marginTop: DESCENDER_DP * scale,
            },
          ]}
        >
          <Caption tone="ink" scale={scale}>
            {chord.tones.join(' ')}
          </Caption>
          {chord.soundsAs !== null && (
            <Caption
              variant="caption"
              scale={scale}
            >{`sounds as ${chord.soundsAs}`}</Caption>
          )}
        </View>
      </Touchable>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={openShapes}
      >
        <Fretboard
          shape={easiestShape(chord.fingered)}
          width={diagramWidth}
          leftHanded={leftHanded}
        />
      </Touchable>
      <NextChord withBeats scale={scale} align={isStacked ? 'left' : 'right'} />
    </View>
  );
}

function spokenCard({
  spoken,
  fingered,
  numeral,
  tones,
  soundsAs,
}: ChordDisplay): string {
  const details = fingered
    ? [`numeral ${numeral}`, `notes ${tones.join(' ')}`]
    : [];
  return speak(
    [
      `Now: ${spoken}`,
      ...details,
      ...(soundsAs ? [`sounds as ${soundsAs}`] : []),
    ].join(', '),
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  stacked: { alignItems: 'flex-start', gap: spacing.lg },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
