import type { ReactElement } from 'react';
import { keyOf, partIndexAt, rehearsalPartName } from '../chart/lookups';
import {
  scaledTempo,
  scaleTempo,
  setKey,
  type TempoFactor,
} from '../chart/partEdits';
import { formatTempo } from '../chart/tempo';
import type { ChartSheetProps } from '../chart/view';
import { keyName } from '../theory/names';
import { relativeKey } from '../theory/scales';
import { fingeredKey, recordedKey } from '../theory/shift';
import { spellTonic } from '../theory/spelling';
import { speak } from '../theory/spoken';
import type { Key, Mode } from '../theory/types';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Details } from '../ui/Details';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ChoiceGrid } from './ChoiceGrid';
import type { Editing } from './editing';
import { NoteGrid } from './NoteGrid';
import { Section, Sections } from './Section';

const MODES: Mode[] = ['major', 'minor'];
const TEMPO_CHANGES: [string, TempoFactor][] = [
  ['Halve', 0.5],
  ['Double', 2],
];

/** Corrects the part at `atMs`. Keys are named as in the Player's header. */
export function KeyTempoSheet({
  chart,
  view,
  atMs,
  canUndo,
  onCorrect,
  onUndo,
  onClose,
}: ChartSheetProps & Editing): ReactElement {
  const index = partIndexAt(chart, atMs);
  const part = chart.parts[index] ?? chart;
  const recorded = keyOf(part);
  const key = fingeredKey(recorded, view);
  const { root, mode }: Key = key ?? { root: 0, mode: 'major' };
  const relative = relativeKey({ root, mode });
  const relativeLabel = `Use relative key, ${keyName(relative)}`;

  function choose(fingered: Key): void {
    onCorrect(setKey(chart, index, recordedKey(fingered, view)));
  }

  return (
    <Sheet
      title="Key and tempo"
      onClose={onClose}
      pinned={
        <Details
          items={[
            rehearsalPartName(chart, index),
            key?.root !== recorded?.root &&
              `${keyName(key)} shapes, recorded in ${keyName(recorded)}`,
          ]}
        />
      }
    >
      <Sections>
        <Section label="Key">
          <NoteGrid
            label="Key note"
            chosen={key && root}
            spell={note => spellTonic({ root: note, mode })}
            onChoose={note => choose({ root: note, mode })}
          />
          <ChoiceGrid
            label="Mode"
            columns={MODES.length}
            choices={MODES.map(other => ({
              text: other,
              chosen: other === key?.mode,
              onPress: () => choose({ root, mode: other }),
            }))}
          />
          {key && (
            <Button
              kind="quiet"
              label={relativeLabel}
              aria-label={speak(relativeLabel)}
              onPress={() => choose(relative)}
            />
          )}
        </Section>
        <Section label="Tempo">
          <Text aria-live="polite" variant="control">
            {formatTempo(part.tempoBpm)}
          </Text>
          <Text variant="caption" tone="pencil">
            {part.tempoBpm === null
              ? 'No steady tempo was heard.'
              : 'The beats and bars follow the tempo.'}
          </Text>
          <ButtonRow>
            {TEMPO_CHANGES.map(([label, factor]) => (
              <Button
                key={label}
                kind="quiet"
                label={label}
                disabled={scaledTempo(part.tempoBpm, factor) === null}
                onPress={() => onCorrect(scaleTempo(chart, index, factor))}
              />
            ))}
          </ButtonRow>
          <Button label="Undo" disabled={!canUndo} onPress={onUndo} />
        </Section>
      </Sections>
    </Sheet>
  );
}
