import type { ReactElement } from 'react';
import { spokenChord } from '../../theory/spoken';
import type { Key, PlayableChord } from '../../theory/types';
import { shapesOf } from '../shapes';
import { ShapeGrid } from './ShapeGrid';

type Props = {
  chord: PlayableChord;
  songKey: Key | null;
  size: 'large' | 'small';
  leftHanded: boolean;
};

/** Every grip of one chord. A slash chord takes the plain grips. */
export function ChordShapes({ chord, songKey, ...rest }: Props): ReactElement {
  const spokenName = spokenChord({ ...chord, bass: null }, songKey);
  const diagrams = shapesOf(chord).map(shape => ({ shape, spokenName }));
  return <ShapeGrid diagrams={diagrams} {...rest} />;
}
