/**
 * `npm run check:formats -- FOLDER` imports and analyses each file that
 * FOLDER/expected.tsv lists, and compares its joined slices with a whole decode.
 */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { messageOf } from '../../src/common/errors';
import type { ModelRunner } from '../../src/services/model';
import { difference, readJoined } from '../../test/fixtures/compare';
import { analyzeFile, openAudioFile } from '../node/analyzeFile';
import { decodeWithFfmpeg } from '../node/decoder';
import { loadNodeModel } from '../node/model';

const PIECES = 5;
/** ffmpeg leaves up to a packet of the encoder's padding at the end of some files. */
const PADDING_MS = 27;
/** AAC fills some bands with random noise, which differs between two decodes. */
const AAC_NOISE_RMS = 0.001;

type Expected = Record<
  'file' | 'codec' | 'channels' | 'sample_rate' | 'decoded_seconds',
  string
>;

async function readExpected(folder: string): Promise<Expected[]> {
  const text = await readFile(join(folder, 'expected.tsv'), 'utf8');
  const [names, ...rows] = text
    .trim()
    .split('\n')
    .map(line => line.split('\t'));
  assert(rows.length > 0, 'expected.tsv lists no file');
  return rows.map(
    row =>
      Object.fromEntries(names.map((name, i) => [name, row[i]])) as Expected,
  );
}

/** Gives the peak difference from a whole decode. */
async function checkFile(
  model: ModelRunner,
  path: string,
  expected: Expected,
): Promise<number> {
  const { index, chart } = await analyzeFile(model, path);
  const { channels, sampleRate, durationMs } = index;
  const slackMs = expected.codec.startsWith('pcm') ? 1 : PADDING_MS;
  assert.equal(channels, Number(expected.channels), `${channels} channels`);
  assert.equal(sampleRate, Number(expected.sample_rate), `${sampleRate} Hz`);
  assert(
    Math.abs(durationMs - 1000 * Number(expected.decoded_seconds)) <= slackMs,
    `${durationMs} ms long`,
  );
  assert.equal(
    chart.segments.at(-1)?.endMs,
    durationMs,
    'the chords stop short',
  );

  const { peak, rms } = difference(
    await readJoined(await openAudioFile(path), sampleRate, PIECES),
    await decodeWithFfmpeg(['-i', path], sampleRate),
  );
  assert(
    expected.codec.startsWith('aac') ? rms < AAC_NOISE_RMS : peak === 0,
    `joined slices differ from a whole decode by up to ${peak}`,
  );
  return peak;
}

async function main(folder: string | undefined): Promise<void> {
  if (!folder) {
    console.error('Usage: npm run check:formats -- FOLDER');
    process.exitCode = 2;
    return;
  }
  const model = await loadNodeModel();
  for (const expected of await readExpected(folder)) {
    try {
      const peak = await checkFile(
        model,
        join(folder, expected.file),
        expected,
      );
      console.log(
        `ok    ${expected.file}, peak difference ${peak.toPrecision(1)}`,
      );
    } catch (error) {
      console.log(`FAIL  ${expected.file}: ${messageOf(error)}`);
      process.exitCode = 1;
    }
  }
}

void main(process.argv[2]);
