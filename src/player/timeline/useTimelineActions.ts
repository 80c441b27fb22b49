import { useMemo } from 'react';
import { useAppDispatch } from '../../app/hooks';
import { changePrefs } from '../../prefs/prefsSlice';
import { askForShapes, dragLoop, dropLoop, tapBlock } from '../actions';
import type { LoopEnd } from '../loopEnds';
import { usePlayer } from '../playerContext';

type TimelineActions = {
  tap(atMs: number): void;
  hold(atMs: number): void;
  dragEnd(end: LoopEnd, toMs: number): void;
  dropEnd(): void;
  stopFollowing(): void;
  keepZoom(seconds: number): void;
};

/** Shared by the gestures and by the routes that need none. */
export function useTimelineActions(): TimelineActions {
  const dispatch = useAppDispatch();
  const { deck } = usePlayer();
  return useMemo(
    () => ({
      tap: atMs => dispatch(tapBlock(deck, atMs)),
      hold: atMs => dispatch(askForShapes(atMs)),
      dragEnd: (end, toMs) => dispatch(dragLoop(end, toMs)),
      dropEnd: () => dispatch(dropLoop()),
      stopFollowing: () => dispatch(changePrefs({ followEnabled: false })),
      keepZoom: zoomSecondsPerView =>
        dispatch(changePrefs({ zoomSecondsPerView })),
    }),
    [deck, dispatch],
  );
}
