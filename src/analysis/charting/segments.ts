/** Turns runs of frames into gapless segments in milliseconds. */
import { MIN_SEGMENT_MS } from '../../chart/limits';
import { lengthOf } from '../../chart/lookups';
import type { Segment } from '../../chart/types';
import { lastIndexAtMost } from '../../common/numbers';
import { sameChord } from '../../theory/chords';
import { FRAME_MS, type Hearing } from '../frames';
import { weighDoubt } from './doubt';
import type { ChordRun } from './qualities';
import type { Settings } from './settings';

type Block = ChordRun & { startMs: number; endMs: number };

/** The time of the edge before a frame: a beat's, if one is near. */
export type EdgeClock = (frame: number) => number;

export function createEdgeClock(
  hearing: Hearing,
  beatsMs: number[],
  snapMs: number,
): EdgeClock {
  'worklet';
  return frame => {
    if (frame === 0 || frame === hearing.change.length) {
      return frame === 0 ? 0 : hearing.durationMs;
    }
    const ms = frame * FRAME_MS;
    const before = lastIndexAtMost(beatsMs.length, index => beatsMs[index], ms);
    const back = ms - (beatsMs[before] ?? -Infinity);
    const forward = (beatsMs[before + 1] ?? Infinity) - ms;
    if (Math.min(back, forward) > snapMs) {
      return Math.floor(ms);
    }
    return beatsMs[back <= forward ? before : before + 1];
  };
}

/** Joins equal neighbours, and gives a block that is too short to the one before, or the first to the next. */
function joinBlocks(blocks: Block[]): Block[] {
  'worklet';
  const joined = [blocks[0]];
  for (let i = 1; i < blocks.length; i++) {
    const block = blocks[i];
    const last = joined[joined.length - 1];
    if (lengthOf(last) < MIN_SEGMENT_MS && lengthOf(block) > lengthOf(last)) {
      last.chord = block.chord;
    }
    if (
      Math.min(lengthOf(last), lengthOf(block)) < MIN_SEGMENT_MS ||
      sameChord(last.chord, block.chord)
    ) {
      last.end = block.end;
      last.endMs = block.endMs;
    } else {
      joined.push(block);
    }
  }
  return joined;
}

export function toSegments(
  hearing: Hearing,
  runs: ChordRun[],
  edgeMs: EdgeClock,
  settings: Settings,
): Segment[] {
  'worklet';
  const blocks = runs.map(run => ({
    ...run,
    startMs: edgeMs(run.start),
    endMs: edgeMs(run.end),
  }));
  return joinBlocks(blocks).map(block => ({
    startMs: block.startMs,
    endMs: block.endMs,
    ...(block.chord ?? { root: null, quality: 'maj', bass: null }),
    ...weighDoubt(hearing, block, settings),
  }));
}
