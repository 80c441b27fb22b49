import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import type { ChartSheetProps } from '../../chart/view';
import type { Editing } from '../../corrections/editing';
import { KeyTempoSheet } from '../../corrections/KeyTempoSheet';
import { PartsSheet } from '../../corrections/PartsSheet';
import { ChordSheet } from '../../guitar/ui/ChordSheet';
import { SongChordsSheet } from '../../guitar/ui/SongChordsSheet';
import { RenameDialog } from '../../library/ui/RenameDialog';
import { ShareChartSheet } from '../../sharing/ShareChartSheet';
import { Dialog } from '../../ui/Dialog';
import { correctChart, restoreDetected, undoCorrection } from '../actions';
import { usePlayer } from '../playerContext';
import { sheetChanged, type SheetName } from '../playerSlice';
import {
  selectCanUndo,
  selectChart,
  selectChartView,
  selectTitle,
} from '../selectors';
import { MenuSheet } from './MenuSheet';
import { SpeedSheet } from './SpeedSheet';

const ESTIMATE_NOTE =
  'Chords, key and tempo are estimates. Clear accompaniment works better than a dense mix, and vocal and lead melodies are not analysed.\n\nA lighter chord is a doubtful one. Pause and hold any chord to see its shapes or correct it.';

export function PlayerSheets(): ReactElement | null {
  const sheet = useAppSelector(({ player }) => player.sheet);
  return sheet && <OpenSheet {...sheet} />;
}

function OpenSheet({
  name,
  atMs,
}: {
  name: SheetName;
  atMs: number;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { deck } = usePlayer();
  const id = useAppSelector(({ player }) => player.projectId);
  const title = useAppSelector(selectTitle);
  const about: ChartSheetProps = {
    chart: useAppSelector(selectChart),
    view: useAppSelector(selectChartView),
    atMs,
    onClose,
  };
  const editing: Editing = {
    canUndo: useAppSelector(selectCanUndo),
    onCorrect: chart => dispatch(correctChart(chart)),
    onUndo: () => dispatch(undoCorrection()),
  };

  function onClose(): void {
    dispatch(sheetChanged(null));
  }

  function restore(): void {
    dispatch(restoreDetected());
    onClose();
  }

  switch (name) {
    case 'menu':
      return <MenuSheet onClose={onClose} />;
    case 'speed':
      return <SpeedSheet onClose={onClose} />;
    case 'chord':
      return (
        <ChordSheet {...about} {...editing} playheadMs={deck.positionMs()} />
      );
    case 'songChords':
      return <SongChordsSheet {...about} />;
    case 'keyTempo':
      return <KeyTempoSheet {...about} {...editing} />;
    case 'parts':
      return (
        <PartsSheet
          {...about}
          onCorrect={editing.onCorrect}
          onSeek={deck.seek}
        />
      );
    case 'share':
      return <ShareChartSheet {...about} title={title} />;
    case 'rename':
      return <RenameDialog project={{ id, name: title }} onClose={onClose} />;
    case 'estimate':
      return (
        <Dialog
          title="These are estimates"
          message={ESTIMATE_NOTE}
          onClose={onClose}
        />
      );
    case 'restore':
      return (
        <Dialog
          title="Restore detected chords?"
          message="Your corrections to this song's chords, key and tempo will be removed."
          action={{ label: 'Restore', onPress: restore }}
          onClose={onClose}
        />
      );
  }
}
