/** What else a block might be, and which other blocks are like it. */
import { sameChord } from '../theory/chords';
import { primaryTriads } from '../theory/scales';
import type { Chord, Key } from '../theory/types';
import { chordOf, partIndexAt } from './lookups';
import { simpleChord } from './simplify';
import type { Chart, Segment } from './types';

const OFFERED_CHORDS = 3;

/** The next best chords heard, filled up with the key's I, IV and V. */
export function likeliestChords(
  block: Segment,
  key: Key | null,
  triadsOnly: boolean,
): Chord[] {
  return [...block.alternatives, ...(key ? primaryTriads(key) : [])]
    .map(chord => (triadsOnly ? simpleChord(chord, key) : chord))
    .filter(
      (chord, index, all) =>
        !sameChord(chord, chordOf(block)) &&
        all.findIndex(other => sameChord(other, chord)) === index,
    )
    .slice(0, OFFERED_CHORDS);
}

/** Within the block's own part: the same chord may be right in another song. */
export function otherBlocksOf(
  chord: Chord,
  shown: Chart,
  block: Segment,
): Segment[] {
  const part = partIndexAt(shown, block.startMs);
  return shown.segments.filter(
    other =>
      other !== block &&
      sameChord(chordOf(other), chord) &&
      partIndexAt(shown, other.startMs) === part,
  );
}
