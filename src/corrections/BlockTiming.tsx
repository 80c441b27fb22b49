import { Fragment, type ReactElement } from 'react';
import { mergeBlock, moveEdge, splitBlock } from '../chart/blockEdits';
import { nudge, splitPoint } from '../chart/editPoints';
import { MIN_SEGMENT_MS } from '../chart/limits';
import type { Chart, Segment } from '../chart/types';
import { clamp } from '../common/numbers';
import { formatTime } from '../common/time';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Stepper } from '../ui/Stepper';

const HOUR_MS = 3_600_000;

type Props = {
  chart: Chart;
  blocks: Segment[];
  index: number;
  playheadMs: number;
  /** `focusMs` is inside the block to go on with. */
  onEdit: (next: Chart, focusMs: number) => void;
};

/** Moves a block's edges, merges it into a neighbour or splits it. */
export function BlockTiming({
  chart,
  blocks,
  index,
  playheadMs,
  onEdit,
}: Props): ReactElement {
  const block = blocks[index];
  const { startMs, endMs } = block;
  const neighbours = { previous: blocks[index - 1], next: blocks[index + 1] };
  const splitMs = splitPoint(block, chart.beatsMs, playheadMs);
  // Times with hours in them are too long to share a row.
  const Edges = endMs < HOUR_MS ? ButtonRow : Fragment;

  return (
    <>
      <Edges>
        <EdgeStepper
          label="Start"
          edgeMs={startMs}
          before={neighbours.previous}
          after={block}
          beatsMs={chart.beatsMs}
          onMove={toMs => onEdit(moveEdge(chart, startMs, toMs), endMs - 1)}
        />
        <EdgeStepper
          label="End"
          edgeMs={endMs}
          before={block}
          after={neighbours.next}
          beatsMs={chart.beatsMs}
          onMove={toMs => onEdit(moveEdge(chart, endMs, toMs), startMs)}
        />
      </Edges>
      <ButtonRow>
        {(['previous', 'next'] as const).map(side => (
          <Button
            key={side}
            kind="quiet"
            label={`Merge into ${side}`}
            disabled={!neighbours[side]}
            onPress={() => onEdit(mergeBlock(chart, block, side), startMs)}
          />
        ))}
      </ButtonRow>
      <Button
        kind="quiet"
        label={
          splitMs === null
            ? 'Too short to split'
            : `Split at ${formatTenths(splitMs)}`
        }
        disabled={splitMs === null}
        onPress={() =>
          splitMs !== null && onEdit(splitBlock(chart, block, splitMs), splitMs)
        }
      />
    </>
  );
}

type EdgeProps = {
  label: string;
  edgeMs: number;
  before?: Segment;
  after?: Segment;
  beatsMs: number[];
  onMove: (toMs: number) => void;
};

/** The two ends of the recording have a block on one side only, and stay put. */
function EdgeStepper({
  label,
  edgeMs,
  before,
  after,
  beatsMs,
  onMove,
}: EdgeProps): ReactElement {
  const [min, max] =
    before && after
      ? [before.startMs + MIN_SEGMENT_MS, after.endMs - MIN_SEGMENT_MS]
      : [edgeMs, edgeMs];
  return (
    <Stepper
      label={label}
      value={edgeMs}
      min={min}
      max={max}
      format={formatTenths}
      onChange={ms =>
        onMove(clamp(nudge(edgeMs, Math.sign(ms - edgeMs), beatsMs), min, max))
      }
    />
  );
}

function formatTenths(ms: number): string {
  return `${formatTime(ms)}.${Math.floor(ms / 100) % 10}`;
}
