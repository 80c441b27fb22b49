/** What a touch on the Player does, where that depends on the state. */
import type { AppThunk } from '../app/store';
import { segmentAt } from '../chart/lookups';
import type { Chart, Segment } from '../chart/types';
import { saveCorrections } from '../library/saving';
import type { Deck } from './deck';
import { dragLoopEnd, loopAround, type LoopEnd } from './loopEnds';
import {
  chartCorrected,
  correctionUndone,
  loopDrafted,
  loopPickingReached,
  loopSet,
  pauseHintChanged,
  sheetChanged,
} from './playerSlice';
import {
  selectChart,
  selectIsPlaying,
  selectShownChart,
  selectShownLoop,
} from './selectors';

function blockAt({ segments }: Chart, ms: number): Segment | null {
  const segment = segmentAt(segments, ms);
  return ms >= 0 && ms <= segment.endMs ? segment : null;
}

/** Seeks to the block's start, unless a loop is being picked. */
export function tapBlock(deck: Pick<Deck, 'seek'>, atMs: number): AppThunk {
  return (dispatch, getState) => {
    const block = blockAt(selectShownChart(getState()), atMs);
    const picking = getState().player.loopPicking;
    if (!block) {
      return;
    }
    if (!picking) {
      deck.seek(block.startMs);
    } else if (picking.first) {
      dispatch(loopSet(loopAround(picking.first, block)));
    } else {
      dispatch(loopPickingReached(block));
    }
  };
}

export function askForShapes(atMs: number): AppThunk {
  return (dispatch, getState) => {
    const block = blockAt(selectShownChart(getState()), atMs);
    if (block && block.root !== null) {
      dispatch(
        selectIsPlaying(getState())
          ? pauseHintChanged(true)
          : sheetChanged({ name: 'chord', atMs }),
      );
    }
  };
}

export function toggleLoop(): AppThunk {
  return (dispatch, getState) => {
    const { practice, loopPicking } = getState().player;
    dispatch(
      practice.loop || loopPicking ? loopSet(null) : loopPickingReached(null),
    );
  };
}

export function dragLoop(end: LoopEnd, toMs: number): AppThunk {
  return (dispatch, getState) => {
    const loop = selectShownLoop(getState());
    const moved =
      loop && dragLoopEnd(selectShownChart(getState()), loop, end, toMs);
    if (moved && moved !== loop) {
      dispatch(loopDrafted(moved));
    }
  };
}

export function dropLoop(): AppThunk {
  return (dispatch, getState) => {
    dispatch(loopSet(selectShownLoop(getState())));
  };
}

export function correctChart(chart: Chart | null): AppThunk {
  return dispatch => {
    dispatch(chartCorrected(chart));
    dispatch(saveChart());
  };
}

export function undoCorrection(): AppThunk {
  return dispatch => {
    dispatch(correctionUndone());
    dispatch(saveChart());
  };
}

/** The names given to parts correct nothing, so they stay. */
export function restoreDetected(): AppThunk {
  return (dispatch, getState) => {
    const { detected } = getState().player;
    const named = selectChart(getState()).parts;
    const parts = detected.parts.map((part, index) => ({
      ...part,
      name: named[index].name,
    }));
    dispatch(
      correctChart(
        parts.some(part => part.name !== null) ? { ...detected, parts } : null,
      ),
    );
  };
}

function saveChart(): AppThunk {
  return (dispatch, getState) => {
    const { projectId, corrected } = getState().player;
    void dispatch(saveCorrections(projectId, corrected));
  };
}
