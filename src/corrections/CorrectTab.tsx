import { useState, type ReactElement } from 'react';
import { setChord } from '../chart/blockEdits';
import { likeliestChords, otherBlocksOf } from '../chart/likeness';
import { chordOf, keyAt } from '../chart/lookups';
import type { Chart } from '../chart/types';
import type { ChartView } from '../chart/view';
import { sameChord } from '../theory/chords';
import { displayChord } from '../theory/display';
import { fingeredKey, recordedChord } from '../theory/shift';
import type { Chord } from '../theory/types';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { BlockStrip } from './BlockStrip';
import { BlockTiming } from './BlockTiming';
import { ChoiceGrid } from './ChoiceGrid';
import { ChordPicker } from './ChordPicker';
import type { Editing } from './editing';
import { Section, Sections } from './Section';

type Props = Editing & {
  chart: Chart;
  /** The chart as the timeline shows it; `index` is the block's place in it. */
  shown: Chart;
  index: number;
  view: ChartView;
  playheadMs: number;
  onFocus: (ms: number) => void;
};

export function CorrectTab({
  chart,
  shown,
  index,
  view,
  playheadMs,
  onFocus,
  canUndo,
  onCorrect,
  onUndo,
}: Props): ReactElement {
  const [isPicking, setPicking] = useState(false);
  // What this block was before the user changed it, to offer the rest like it.
  const [replaced, setReplaced] = useState<{ chord: Chord | null } | null>(
    null,
  );

  const block = shown.segments[index];
  const chord = chordOf(block);
  const key = keyAt(chart, block.startMs);
  const original = replaced ? replaced.chord : chord;
  const others = original ? otherBlocksOf(original, shown, block) : [];
  const { name, spoken } = displayChord(original, key, view);

  function change(next: Chord | null): void {
    setReplaced({ chord: original });
    setPicking(false);
    onCorrect(setChord(chart, [block], next));
  }

  function focus(ms: number): void {
    setReplaced(null);
    onFocus(ms);
  }

  const likeliest = likeliestChords(block, key, view.simpleChords).map(
    other => {
      const display = displayChord(other, key, view);
      return {
        text: display.name,
        spoken: `Change to ${display.spoken}`,
        onPress: () => change(other),
      };
    },
  );
  return (
    <>
      <BlockStrip shown={shown} index={index} shift={view} onSelect={focus} />
      <Sections>
        <Section label="Change to">
          <ChoiceGrid
            label="Likeliest chords"
            columns={3}
            choices={likeliest}
          />
          <ButtonRow>
            <Button
              kind="quiet"
              label="Other chord"
              onPress={() => setPicking(true)}
            />
            <Button label="Undo" disabled={!canUndo} onPress={onUndo} />
          </ButtonRow>
          {others.length > 0 && (
            <Button
              kind="primary"
              label={alsoChange(others.length, name)}
              aria-label={alsoChange(others.length, spoken)}
              disabled={sameChord(original, chord)}
              onPress={() => onCorrect(setChord(chart, others, chord))}
            />
          )}
        </Section>
        <Section label="Timing">
          <BlockTiming
            chart={chart}
            blocks={shown.segments}
            index={index}
            playheadMs={playheadMs}
            onEdit={(next, focusMs) => {
              focus(focusMs);
              onCorrect(next);
            }}
          />
        </Section>
      </Sections>
      {isPicking && (
        <ChordPicker
          initial={displayChord(chord, key, view).fingered}
          songKey={fingeredKey(key, view)}
          triadsOnly={view.simpleChords}
          onPick={fingered => change(fingered && recordedChord(fingered, view))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function alsoChange(count: number, chord: string): string {
  return `Also change ${count} more ${chord} ${count === 1 ? 'block' : 'blocks'}`;
}
