/** The two tabs of the chord sheet that show grips, at the fingered pitch. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useColors } from '../../theme/tokens';
import { chordName } from '../../theory/names';
import { isInKey } from '../../theory/scales';
import { spellBass, spellTones } from '../../theory/spelling';
import { speak, SPOKEN_QUALITIES, spokenChord } from '../../theory/spoken';
import type { Chord, Key } from '../../theory/types';
import { Text } from '../../ui/Text';
import { variationsOf } from '../variations';
import { ChordShapes } from './ChordShapes';

type Props = { chord: Chord; songKey: Key | null; leftHanded: boolean };

export function ShapesTab(props: Props): ReactElement {
  const { chord, songKey } = props;
  const grip = chordName({ ...chord, bass: null }, songKey);
  const bassNote =
    chord.bass !== null &&
    `Play ${grip}, with ${spellBass(chord.bass, chord, songKey)} in the bass.`;
  return (
    <>
      {bassNote && (
        <Text aria-label={speak(bassNote)} tone="pencil" style={styles.note}>
          {bassNote}
        </Text>
      )}
      <ChordShapes {...props} size="large" />
    </>
  );
}

export function VariationsTab({
  chord,
  songKey,
  leftHanded,
}: Props): ReactElement {
  const colors = useColors();
  const variations = variationsOf(chord, songKey);
  if (variations.length === 0) {
    return (
      <Text tone="pencil" style={styles.note}>
        {`There are no variations for ${SPOKEN_QUALITIES[chord.quality]} chords. Play this one as it is.`}
      </Text>
    );
  }
  return (
    <>
      {variations.map((variation, index) => {
        const tones = spellTones(variation, songKey).join(' ');
        return (
          <View
            key={variation.quality}
            style={index > 0 && [styles.ruled, { borderColor: colors.rule }]}
          >
            <View style={styles.heading}>
              <Text
                role="heading"
                aria-label={spokenChord(variation, songKey)}
                variant="title"
              >
                {chordName(variation, songKey)}
              </Text>
              <Text
                aria-label={speak(tones)}
                variant="figure"
                style={styles.tones}
              >
                {tones}
              </Text>
              {songKey && !isInKey(variation, songKey) && (
                <Text variant="caption" tone="pencil">
                  outside the key
                </Text>
              )}
            </View>
            <ChordShapes
              chord={variation}
              songKey={songKey}
              size="small"
              leftHanded={leftHanded}
            />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: spacing.md },
  ruled: { borderTopWidth: sizes.hairline },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    paddingTop: spacing.md,
  },
  tones: { flexGrow: 1 },
});
