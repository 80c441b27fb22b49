import { useAppSelector } from '../../app/hooks';
import { selectShift, selectShownChart, selectShownLoop } from '../selectors';
import { useCurrentSegment } from '../playerContext';
import type { Scene } from './drawRow';
import type { Frame } from './grid';

export function useScene(frame: Frame): Scene {
  const loop = useAppSelector(selectShownLoop);
  const firstPick = useAppSelector(({ player }) => player.loopPicking?.first);
  return {
    frame,
    chart: useAppSelector(selectShownChart),
    shift: useAppSelector(selectShift),
    current: useCurrentSegment(),
    shaded: firstPick ?? loop,
    hasHandles: loop !== null,
  };
}
