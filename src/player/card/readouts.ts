import { useAppSelector } from '../../app/hooks';
import type { Segment } from '../../chart/types';
import type { ChordDisplay } from '../../theory/display';
import { displaySegment } from '../displaySegment';
import {
  countBeats,
  formatCountdown,
  nextChange,
  type Change,
} from '../nextChord';
import { useAtPosition } from '../playerContext';
import { selectLoop, selectShift, selectShownChart } from '../selectors';

export function useDisplay(segment: Segment): ChordDisplay {
  return displaySegment(
    useAppSelector(selectShownChart),
    segment,
    useAppSelector(selectShift),
  );
}

/** Null after the last chord. */
function useNextChange<Value>(select: (change: Change) => Value): Value | null {
  const { segments } = useAppSelector(selectShownChart);
  const loop = useAppSelector(selectLoop);
  return useAtPosition(ms => {
    const change = nextChange(segments, ms, loop);
    return change && select(change);
  });
}

export function useNextChord(): ChordDisplay | null {
  const chart = useAppSelector(selectShownChart);
  const shift = useAppSelector(selectShift);
  const next = useNextChange(({ index }) => chart.segments[index]);
  return next && displaySegment(chart, next, shift);
}

export function useCountdown(): string | null {
  const speedPercent = useAppSelector(
    ({ player }) => player.practice.speedPercent,
  );
  return useNextChange(({ route }) => formatCountdown(route, speedPercent));
}

export function useBeatsLeft(): number | null {
  const { beatsMs } = useAppSelector(selectShownChart);
  return useNextChange(({ route }) => countBeats(beatsMs, route));
}
