import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { changePrefs } from '../../prefs/prefsSlice';
import { MenuRow } from '../../ui/MenuRow';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { undoCorrection } from '../actions';
import { usePlayer } from '../playerContext';
import {
  selectCanUndo,
  selectChart,
  selectChartView,
  selectTitle,
} from '../selectors';
import { useOpenSheet } from '../useOpenSheet';
import { ZoomRow } from './ZoomRow';

export function MenuSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { deck } = usePlayer();
  const open = useOpenSheet();
  const { parts } = useAppSelector(selectChart);
  const view = useAppSelector(selectChartView);
  const canUndo = useAppSelector(selectCanUndo);
  const isCorrected = useAppSelector(({ player }) => player.corrected !== null);

  function correctChord(): void {
    deck.pause();
    open('chord');
  }

  return (
    <Sheet title={useAppSelector(selectTitle)} onClose={onClose}>
      <MenuRow label="Chords in this song" onPress={() => open('songChords')} />
      {parts.length > 1 && (
        <MenuRow label="Parts" onPress={() => open('parts')} />
      )}
      <MenuRow label="Key and tempo" onPress={() => open('keyTempo')} />
      <MenuRow label="Correct this chord" onPress={correctChord} />
      {canUndo && (
        <MenuRow
          label="Undo last correction"
          trailing={null}
          onPress={() => {
            dispatch(undoCorrection());
            onClose();
          }}
        />
      )}
      {isCorrected && (
        <MenuRow
          label="Restore detected chords"
          onPress={() => open('restore')}
        />
      )}
      <MenuRow label="Share chart" onPress={() => open('share')} />
      <MenuRow label="Rename" onPress={() => open('rename')} />
      <SwitchRow
        label="Simple chords"
        detail="Show triads only."
        on={view.simpleChords}
        onChange={simpleChords => dispatch(changePrefs({ simpleChords }))}
      />
      <SwitchRow
        label="Left-handed"
        detail="Mirror the diagrams."
        on={view.leftHanded}
        onChange={leftHanded => dispatch(changePrefs({ leftHanded }))}
      />
      <ZoomRow />
    </Sheet>
  );
}
