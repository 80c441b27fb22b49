import { Interval } from 'tonal';
import type {
  Chord,
  PitchClass,
  PlayableChord,
  PlayableQuality,
  Quality,
} from './types';

export const PITCH_CLASSES: PitchClass[] = [...Array(12).keys()];

export const INTERVALS: Record<PlayableQuality, string[]> = {
  maj: ['1P', '3M', '5P'],
  min: ['1P', '3m', '5P'],
  '7': ['1P', '3M', '5P', '7m'],
  maj7: ['1P', '3M', '5P', '7M'],
  m7: ['1P', '3m', '5P', '7m'],
  dim: ['1P', '3m', '5d'],
  aug: ['1P', '3M', '5A'],
  sus2: ['1P', '2M', '5P'],
  sus4: ['1P', '4P', '5P'],
  add9: ['1P', '3M', '5P', '2M'],
  madd9: ['1P', '3m', '5P', '2M'],
};

const TRIAD_UNDER_SEVENTH: Partial<Record<Quality, Quality>> = {
  '7': 'maj',
  maj7: 'maj',
  m7: 'min',
};

export function pitchClass(semitones: number): PitchClass {
  return ((semitones % 12) + 12) % 12;
}

/** Each chord tone's distance above the root. */
export function semitonesOf(quality: PlayableQuality): number[] {
  return INTERVALS[quality].map(interval => Interval.semitones(interval));
}

export function pitchClassesOf({ root, quality }: PlayableChord): PitchClass[] {
  return semitonesOf(quality).map(semitones => pitchClass(root + semitones));
}

export function sameChord(
  a: PlayableChord | null,
  b: PlayableChord | null,
): boolean {
  'worklet';
  return (
    a?.root === b?.root && a?.quality === b?.quality && a?.bass === b?.bass
  );
}

/** The chord without its seventh or its bass. */
export function triadOf({ root, quality }: Chord): Chord {
  return { root, quality: TRIAD_UNDER_SEVENTH[quality] ?? quality, bass: null };
}

export function isSuspended({ quality }: Chord): boolean {
  return quality === 'sus2' || quality === 'sus4';
}
