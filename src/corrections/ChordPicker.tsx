import { useState, type ReactElement } from 'react';
import { chordName, SUFFIXES } from '../theory/names';
import { spellBass, spellRoot } from '../theory/spelling';
import { SPOKEN_QUALITIES, spokenChord } from '../theory/spoken';
import { QUALITIES, type Chord, type Key, type Quality } from '../theory/types';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ChoiceGrid } from './ChoiceGrid';
import { NoteGrid } from './NoteGrid';
import { Section, Sections } from './Section';

const TRIADS: Quality[] = ['maj', 'min', 'dim', 'aug'];
const TYPES_PER_ROW = 5;

type Props = {
  initial: Chord | null;
  songKey: Key | null;
  triadsOnly: boolean;
  onPick: (chord: Chord | null) => void;
  onClose: () => void;
};

/** Builds any chord, or no chord, at the fingered pitch. */
export function ChordPicker({
  initial,
  songKey,
  triadsOnly,
  onPick,
  onClose,
}: Props): ReactElement {
  const [draft, setDraft] = useState(initial);
  const chord: Chord = draft ??
    initial ?? { root: songKey?.root ?? 0, quality: 'maj', bass: null };
  const types = (triadsOnly ? TRIADS : QUALITIES).map(quality => ({
    text: SUFFIXES[quality] || quality,
    spoken: SPOKEN_QUALITIES[quality],
    chosen: quality === draft?.quality,
    onPress: () => setDraft({ ...chord, quality }),
  }));
  const noChord = {
    text: 'none',
    spoken: 'no chord',
    chosen: draft === null,
    onPress: () => setDraft(null),
  };

  return (
    <Sheet
      title="Other chord"
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          label={`Use ${draft ? chordName(draft, songKey) : 'no chord'}`}
          aria-label={`Use ${draft ? spokenChord(draft, songKey) : 'no chord'}`}
          onPress={() => onPick(draft)}
        />
      }
    >
      <Sections>
        <Section label="Root">
          <NoteGrid
            label="Root"
            chosen={draft && draft.root}
            spell={root => spellRoot({ ...chord, root }, songKey)}
            onChoose={root => setDraft({ ...chord, root, bass: null })}
          />
        </Section>
        <Section label="Type">
          <ChoiceGrid
            label="Type"
            columns={TYPES_PER_ROW}
            choices={[...types, noChord]}
          />
        </Section>
        {!triadsOnly && (
          <Section label="Bass">
            <NoteGrid
              label="Bass"
              chosen={draft && (draft.bass ?? draft.root)}
              spell={note => spellBass(note, chord, songKey)}
              onChoose={note =>
                setDraft({ ...chord, bass: note === chord.root ? null : note })
              }
            />
          </Section>
        )}
      </Sections>
    </Sheet>
  );
}
