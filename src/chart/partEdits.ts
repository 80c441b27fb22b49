/** Corrections to a part's name, key and tempo. Without parts, they go to the chart. */
import type { Key } from '../theory/types';
import { beatRuns, beatsPerBar, type Beat } from './beats';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from './limits';
import { lengthOf, longestOf, partReach, segmentAt } from './lookups';
import type { Chart, KeyAndTempo, Part, Segment } from './types';

export type TempoFactor = 0.5 | 2;
type Tick = Pick<Beat, 'startMs' | 'place'>;

export function renamePart(chart: Chart, index: number, name: string): Chart {
  return { ...chart, parts: patched(chart.parts, index, { name }) };
}

export function setKey(chart: Chart, index: number, key: Key): Chart {
  return correct(chart, index, { keyRoot: key.root, keyMode: key.mode });
}

/** Null when there is no tempo, or nobody would count the result. */
export function scaledTempo(
  bpm: number | null,
  factor: TempoFactor,
): number | null {
  const scaled = (bpm ?? 0) * factor;
  return scaled >= MIN_TEMPO_BPM && scaled <= MAX_TEMPO_BPM ? scaled : null;
}

/** The beats follow the tempo, and a bar keeps its number of beats. */
export function scaleTempo(
  chart: Chart,
  index: number,
  factor: TempoFactor,
): Chart {
  const tempoBpm = scaledTempo((chart.parts[index] ?? chart).tempoBpm, factor);
  if (tempoBpm === null) {
    return chart;
  }
  const reach = partReach(chart, index);
  const ticks: Tick[] = [
    beatRuns(chart, { startMs: 0, endMs: reach.startMs }),
    beatRuns(chart, reach).map(run =>
      factor === 2 ? doubled(run) : halved(run, chart.segments),
    ),
    beatRuns(chart, { startMs: reach.endMs, endMs: Infinity }),
  ].flat(2);
  return {
    ...correct(chart, index, { tempoBpm }),
    beatsMs: ticks.map(tick => tick.startMs),
    beatPlaces: ticks.map(tick => tick.place),
  };
}

function correct(
  chart: Chart,
  index: number,
  patch: Partial<KeyAndTempo>,
): Chart {
  if (chart.parts.length === 0) {
    return { ...chart, ...patch };
  }
  const parts = patched(chart.parts, index, patch);
  const { keyRoot, keyMode, tempoBpm } = longestOf(parts);
  return { ...chart, parts, keyRoot, keyMode, tempoBpm };
}

function patched(parts: Part[], index: number, patch: Partial<Part>): Part[] {
  return parts.map((part, at) => (at === index ? { ...part, ...patch } : part));
}

function doubled(run: Beat[]): Tick[] {
  const perBar = beatsPerBar(run);
  const halves = run.flatMap(beat =>
    [0, 1].map(half => ({
      startMs: beat.startMs + half * Math.round(lengthOf(beat) / 2),
      place: beat.place && ((2 * (beat.place - 1) + half) % perBar) + 1,
    })),
  );
  return halves.slice(0, -1);
}

/** Bars can pair up in two ways; the right one has chords changing on its downbeats. */
function halved(run: Beat[], segments: Segment[]): Tick[] {
  const changesOnDownbeats = (beats: Beat[]): number =>
    beats.filter(beat => beat.place <= 1 && startsAChord(beat, segments))
      .length;
  const [even, odd] = [0, 1].map(phase => everyOtherBeat(run, phase));
  return changesOnDownbeats(odd) > changesOnDownbeats(even) ? odd : even;
}

function everyOtherBeat(run: Beat[], phase: number): Beat[] {
  const perBar = beatsPerBar(run);
  let bar = phase + 1;
  return run.flatMap((beat, index) => {
    if (beat.place === 0) {
      return index % 2 === phase ? [beat] : [];
    }
    bar += beat.place === 1 ? 1 : 0;
    const inPair = (bar % 2) * perBar + beat.place - 1;
    return inPair % 2 === 0 ? [{ ...beat, place: inPair / 2 + 1 }] : [];
  });
}

function startsAChord(beat: Beat, segments: Segment[]): boolean {
  const slackMs = lengthOf(beat) / 2;
  const { startMs } = segmentAt(segments, beat.startMs + slackMs);
  return startMs > beat.startMs - slackMs;
}
