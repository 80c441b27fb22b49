import { textAt } from './bytes';
import { parseMp3 } from './mp3/parseMp3';
import { parseMp4 } from './mp4/parseMp4';
import { parseAiff } from './pcm/parseAiff';
import { parseWav } from './pcm/parseWav';
import type { ByteSource } from './source';
import type { ParsedAudio } from './types';

const SIGNATURE_BYTES = 12;

const SIGNATURES = [
  { pattern: /^(RIFF|RF64|BW64)[^]{4}WAVE/, parse: parseWav },
  { pattern: /^FORM[^]{4}AIF[FC]/, parse: parseAiff },
  { pattern: /^[^]{4}(ftyp|moov|mdat|wide)/, parse: parseMp4 },
];

/** Goes by the bytes, never the name. MP3 has no signature, so it is tried last. */
export async function parseAudio(source: ByteSource): Promise<ParsedAudio> {
  const start = textAt(
    await source.read(0, SIGNATURE_BYTES),
    0,
    SIGNATURE_BYTES,
  );
  const match = SIGNATURES.find(({ pattern }) => pattern.test(start));
  return (match?.parse ?? parseMp3)(source);
}
