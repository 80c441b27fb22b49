/** Segments as bare lists, a fifth the size of their JSON as objects. */
import type { Segment } from '../../chart/types';
import { QUALITIES, type Chord } from '../../theory/types';

export type SegmentRow = [
  startMs: number,
  endMs: number,
  root: Segment['root'],
  quality: Segment['quality'],
  bass: Segment['bass'],
  confidence: number,
  alternatives: number[],
];

/** Codes are stored, so a new quality must go at the end of `QUALITIES`. */
function codeOf({ root, quality, bass }: Chord): number {
  return 144 * QUALITIES.indexOf(quality) + 12 * root + (bass ?? root);
}

const CHORD_OF_CODE = Array.from(
  { length: 144 * QUALITIES.length },
  (_, code): Chord => {
    const root = Math.floor(code / 12) % 12;
    const bass = code % 12 === root ? null : code % 12;
    return { root, quality: QUALITIES[Math.floor(code / 144)], bass };
  },
);

export function toRow(segment: Segment): SegmentRow {
  return [
    Math.round(segment.startMs),
    Math.round(segment.endMs),
    segment.root,
    segment.quality,
    segment.bass,
    segment.confidence,
    segment.alternatives.map(codeOf),
  ];
}

export function fromRow(row: SegmentRow): Segment {
  return {
    startMs: row[0],
    endMs: row[1],
    root: row[2],
    quality: row[3],
    bass: row[4],
    confidence: row[5],
    alternatives: row[6].map(code => CHORD_OF_CODE[code]),
  };
}
