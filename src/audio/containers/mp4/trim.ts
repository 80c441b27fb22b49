/** Which of a track's decoded frames are music, and not the encoder's delay or padding. */
import { textAt, uintBE } from '../bytes';
import type { ByteSource } from '../source';
import type { Range } from '../types';
import { childrenOf, findBox, readBody, readFieldAfterDates } from './boxes';

/** Four hexadecimal fields: zero, delay, padding, length. */
const ITUNES_GAPLESS =
  /iTunSMPB[^]*? 0{8} ([\dA-F]{8}) [\dA-F]{8} ([\dA-F]{16})/i;

/** In seconds. A length of zero is unknown. */
type Trim = { delay: number; length: number };

export async function readMusicFrames(
  source: ByteSource,
  movie: Range,
  track: Range,
  sampleRate: number,
): Promise<Range> {
  const movieScale = (await readFieldAfterDates(source, movie, 'mvhd')) || 1;
  const trackScale =
    (await readFieldAfterDates(source, track, 'mdia/mdhd')) || sampleRate;
  const edit = await readEdit(source, track, movieScale, trackScale);
  const trim = edit?.delay
    ? edit
    : ((await readGaplessTag(source, movie, trackScale)) ?? edit);
  const start = Math.round((trim?.delay ?? 0) * sampleRate);
  return {
    start,
    end: start + Math.round((trim?.length || Infinity) * sampleRate),
  };
}

async function readEdit(
  source: ByteSource,
  track: Range,
  movieScale: number,
  trackScale: number,
): Promise<Trim | null> {
  const list = await findBox(source, track, 'edts/elst');
  if (!list) {
    return null;
  }
  const body = await readBody(source, list);
  const width = body[0] === 1 ? 8 : 4;
  const rowBytes = 2 * width + 4;
  const edits = [];
  for (let at = 8; at + rowBytes <= body.length; at += rowBytes) {
    const isPause = body[at + width] === 0xff;
    if (!isPause) {
      edits.push({
        length: uintBE(body, at, width) / movieScale,
        delay: uintBE(body, at + width, width) / trackScale,
      });
    }
  }
  return edits.length > 1
    ? { delay: edits[0].delay, length: 0 }
    : (edits[0] ?? null);
}

async function readGaplessTag(
  source: ByteSource,
  movie: Range,
  trackScale: number,
): Promise<Trim | null> {
  const meta = await findBox(source, movie, 'udta/meta');
  const list =
    meta &&
    (await findBox(source, { start: meta.start + 4, end: meta.end }, 'ilst'));
  const tags = list ? await childrenOf(source, list) : [];
  for (const tag of tags.filter(box => box.type === '----')) {
    const body = await readBody(source, tag);
    const match = ITUNES_GAPLESS.exec(textAt(body, 0, body.length));
    if (match) {
      return {
        delay: parseInt(match[1], 16) / trackScale,
        length: parseInt(match[2], 16) / trackScale,
      };
    }
  }
  return null;
}
