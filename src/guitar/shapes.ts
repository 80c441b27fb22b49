/**
 * Grips in standard tuning. Arrays run from the low E string (6) to the high E
 * (1); a fret of −1 is muted, a finger of 0 is none, and frets count from the capo.
 * The table writes each movable shape in first position.
 */
import table from '../../assets/shapes/shapes.json';
import { pitchClass } from '../theory/chords';
import type { PitchClass, PlayableChord } from '../theory/types';

const OPEN_STRINGS: PitchClass[] = [4, 9, 2, 7, 11, 4];
export const STRING_COUNT = OPEN_STRINGS.length;
export const MUTED = -1;
/** No grip spans more. */
export const FRETS_SHOWN = 4;

export type Shape = {
  id: string;
  quality: string;
  /** 6, 5 or 4; null for an open shape, which has `openRoot` instead. */
  rootString: number | null;
  openRoot: PitchClass | null;
  frets: number[];
  fingers: number[];
  /** The first fret of its diagram. */
  baseFret: number;
  isOpen: boolean;
  /** A finger lies across strings and none rings open: small F is one, Dm7 is not. */
  isBarre: boolean;
};

const SHAPES: Shape[] = table;
const shapesByChord = new Map<string, Shape[]>();

/** Open shapes first, then movable ones going up the neck. */
export function shapesOf({ root, quality }: PlayableChord): Shape[] {
  const id = `${root} ${quality}`;
  const shapes = shapesByChord.get(id) ?? findShapes(root, quality);
  shapesByChord.set(id, shapes);
  return shapes;
}

/** The grip to strum: E♭ is the barre at fret 6, not four strings at fret 1. */
export function easiestShape(chord: PlayableChord | null): Shape | null {
  return (
    chord && (shapesOf(chord).find(shape => shape.rootString !== 4) ?? null)
  );
}

function findShapes(root: PitchClass, quality: string): Shape[] {
  const ofQuality = SHAPES.filter(shape => shape.quality === quality);
  const open = ofQuality.filter(shape => shape.openRoot === root);
  const movable = ofQuality
    .flatMap(shape => moveTo(root, shape))
    .filter(shape => !open.some(other => isPartOf(shape, other)))
    .sort((a, b) => a.baseFret - b.baseFret);
  return [...open, ...movable];
}

function moveTo(root: PitchClass, shape: Shape): Shape[] {
  if (shape.rootString === null) {
    return [];
  }
  const string = STRING_COUNT - shape.rootString;
  const distance = pitchClass(
    root - OPEN_STRINGS[string] - shape.frets[string],
  );
  const frets = shape.frets.map(fret =>
    fret === MUTED ? MUTED : fret + distance,
  );
  return [{ ...shape, frets, baseFret: shape.baseFret + distance }];
}

function isPartOf(shape: Shape, other: Shape): boolean {
  return shape.frets.every(
    (fret, string) => fret === MUTED || fret === other.frets[string],
  );
}
