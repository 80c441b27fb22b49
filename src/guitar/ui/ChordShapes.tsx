import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spokenChord } from '../../theory/spoken';
import type { Key, PlayableChord } from '../../theory/types';
import { Text } from '../../ui/Text';
import { shapeCaption } from '../describeShape';
import { shapesOf } from '../shapes';
import { ShapeGrid, type DiagramSize } from './ShapeGrid';

type Props = {
  chord: PlayableChord;
  songKey: Key | null;
  size: DiagramSize;
  leftHanded: boolean;
};

/** Every grip of one chord. A slash chord takes the plain grips. */
export function ChordShapes({ chord, songKey, ...rest }: Props): ReactElement {
  const spokenName = spokenChord({ ...chord, bass: null }, songKey);
  const diagrams = shapesOf(chord).map(shape => ({
    shape,
    spokenName,
    below: (
      <Text
        variant="label"
        tone="pencil"
        style={[styles.caption, rest.size === 'small' && styles.tight]}
      >
        {shapeCaption(shape)}
      </Text>
    ),
  }));
  return <ShapeGrid diagrams={diagrams} {...rest} />;
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
  tight: { letterSpacing: 0 },
});
