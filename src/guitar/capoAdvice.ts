import type { ChordTime } from '../chart/chordTimes';
import { displayChord } from '../theory/display';
import { fingeredChord } from '../theory/shift';
import type { Key, Shift } from '../theory/types';
import { shapesOf, type Shape } from './shapes';

const CANDIDATE_CAPOS = [1, 2, 3, 4, 5, 6, 7];
const MIN_BARRE_ONLY_PERCENT = 40;
const MIN_OPEN_PERCENT = 80;
const MIN_GAIN_PERCENT = 20;
const MAX_NAMED_SHAPES = 5;

type CapoAdvice = {
  capo: number;
  /** The shapes held longest with that capo, in the song's order. */
  shapeNames: string[];
};

/** The lowest capo that best turns barre chords into open shapes, if one is worth it. */
export function suggestCapo(
  times: ChordTime[],
  key: Key | null,
  { capo: currentCapo, transpose }: Shift,
): CapoAdvice | null {
  const totalMs = sumMs(times);
  const reaches = (ms: number, percent: number): boolean =>
    ms > 0 && ms * 100 >= totalMs * percent;
  const msPlayableAs = (
    fits: (shape: Shape) => boolean,
    capo: number,
  ): number =>
    sumMs(
      times.filter(({ chord }) =>
        shapesOf(fingeredChord(chord, { capo, transpose })).some(fits),
      ),
    );

  const barreOnlyMs = totalMs - msPlayableAs(isOpenWithoutBarre, currentCapo);
  if (!reaches(barreOnlyMs, MIN_BARRE_ONLY_PERCENT)) {
    return null;
  }
  const openMs = CANDIDATE_CAPOS.map(capo => msPlayableAs(isOpen, capo));
  const bestMs = Math.max(...openMs);
  const gainMs = bestMs - msPlayableAs(isOpen, currentCapo);
  if (
    !reaches(bestMs, MIN_OPEN_PERCENT) ||
    !reaches(gainMs, MIN_GAIN_PERCENT)
  ) {
    return null;
  }
  const capo = CANDIDATE_CAPOS[openMs.indexOf(bestMs)];
  const shapeNames = heldLongest(times).map(
    ({ chord }) => displayChord(chord, key, { capo, transpose }).name,
  );
  return { capo, shapeNames };
}

function isOpen(shape: Shape): boolean {
  return shape.isOpen;
}

function isOpenWithoutBarre(shape: Shape): boolean {
  return shape.isOpen && !shape.isBarre;
}

function sumMs(times: ChordTime[]): number {
  return times.reduce((sum, { ms }) => sum + ms, 0);
}

function heldLongest(times: ChordTime[]): ChordTime[] {
  const longest = [...times]
    .sort((a, b) => b.ms - a.ms)
    .slice(0, MAX_NAMED_SHAPES);
  return times.filter(time => longest.includes(time));
}
