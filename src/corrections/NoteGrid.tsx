import type { ReactElement } from 'react';
import { PITCH_CLASSES } from '../theory/chords';
import type { PitchClass } from '../theory/types';
import { ChoiceGrid } from './ChoiceGrid';

type Props = {
  label: string;
  chosen: PitchClass | null;
  spell: (note: PitchClass) => string;
  onChoose: (note: PitchClass) => void;
};

export function NoteGrid({
  label,
  chosen,
  spell,
  onChoose,
}: Props): ReactElement {
  return (
    <ChoiceGrid
      label={label}
      columns={PITCH_CLASSES.length / 2}
      choices={PITCH_CLASSES.map(note => ({
        text: spell(note),
        chosen: note === chosen,
        onPress: () => onChoose(note),
      }))}
    />
  );
}
