import { SAMPLE_RATE } from '../../src/analysis/frames';
import type { AudioReader } from '../../src/audio/reader';

const LANE_SECONDS = 30;
const LANE_FRAMES = LANE_SECONDS * SAMPLE_RATE;
const MOST_LANES = 12;

type Read = (output: Float32Array[], startFrame: number) => Promise<void>;

/**
 * Decodes minutes of an analysis at once, in lanes side by side; reads must take turns.
 * Each start of ffmpeg makes this process fault on its pages, and slows the model's next run by a quarter.
 */
export function readingInBlocks(reader: AudioReader): Read {
  const { channels, durationMs } = reader.index;
  // The last window ends a moment after the audio does.
  const lanes = Math.min(
    MOST_LANES,
    Math.ceil((durationMs / 1000 + 1) / LANE_SECONDS),
  );
  const block = Array.from(
    { length: channels },
    () => new Float32Array(lanes * LANE_FRAMES),
  );
  let blockStart = Infinity;

  function decodeLane(lane: number, startFrame: number): Promise<void> {
    const from = lane * LANE_FRAMES;
    const rows = block.map(row =>
      row.subarray(from, from + LANE_FRAMES).fill(0),
    );
    return reader.readInto(rows, startFrame + from, SAMPLE_RATE);
  }

  return async (output, startFrame) => {
    const { length } = output[0];
    if (
      startFrame < blockStart ||
      startFrame + length > blockStart + block[0].length
    ) {
      // A block that fails to decode must not be read.
      blockStart = Infinity;
      await Promise.all(
        Array.from({ length: lanes }, (_, lane) =>
          decodeLane(lane, startFrame),
        ),
      );
      blockStart = startFrame;
    }
    const offset = startFrame - blockStart;
    output.forEach((row, channel) =>
      row.set(block[channel].subarray(offset, offset + length)),
    );
  };
}
