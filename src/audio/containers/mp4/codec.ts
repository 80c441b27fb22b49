/** Reads a track's sample description: which codec, and the bytes that set it up. */
import type { Mp4Layout } from '../../audioIndex';
import { assertReadable, AudioRejectedError } from '../../errors';
import { uintBE } from '../bytes';
import type { ByteSource } from '../source';
import type { Range } from '../types';
import { ALAC_CONFIG_BYTES } from './alac';
import { boxAt, findBox, readBody, requireBox } from './boxes';

/** FairPlay, Common Encryption and Audible. */
const PROTECTED_ENTRIES = ['drms', 'enca', 'aavd'];
/** By version: QuickTime's later ones add fields. */
const ENTRY_FIELD_BYTES = [28, 44, 64];
/** MPEG-4 audio, and the three profiles of MPEG-2 AAC. */
const AAC_STREAM_TYPES = [0x40, 0x66, 0x67, 0x68];

export const DESCRIPTOR_TAGS = { stream: 3, decoder: 4, config: 5, sync: 6 };
export const DECODER_FIELD_BYTES = 13;

export type Codec = { name: Mp4Layout['codec']; config: Uint8Array };

export async function readCodec(
  source: ByteSource,
  sampleTable: Range,
): Promise<Codec> {
  const descriptions = await requireBox(source, sampleTable, 'stsd');
  const entry = await boxAt(source, descriptions.start + 8, descriptions.end);
  assertReadable(entry);
  if (PROTECTED_ENTRIES.includes(entry.type)) {
    throw new AudioRejectedError('copyProtected');
  }
  const fieldBytes =
    ENTRY_FIELD_BYTES[uintBE(await readBody(source, entry), 8, 2)];
  assertReadable(fieldBytes);
  const children = { start: entry.start + fieldBytes, end: entry.end };
  const parent = (await findBox(source, children, 'wave')) ?? children;

  const isAlac = entry.type === 'alac';
  const box = await requireBox(source, parent, isAlac ? 'alac' : 'esds');
  const body = (await readBody(source, box)).subarray(4);
  return isAlac
    ? { name: 'alac', config: body.subarray(0, ALAC_CONFIG_BYTES) }
    : { name: 'aac', config: aacConfigIn(body) };
}

function aacConfigIn(descriptors: Uint8Array): Uint8Array {
  const stream = descriptorAt(descriptors, 0, DESCRIPTOR_TAGS.stream);
  const flags = uintBE(stream, 2, 1);
  let at = flags & 0x80 ? 5 : 3;
  at += flags & 0x40 ? 1 + uintBE(stream, at, 1) : 0;
  at += flags & 0x20 ? 2 : 0;
  const decoder = descriptorAt(stream, at, DESCRIPTOR_TAGS.decoder);
  assertReadable(AAC_STREAM_TYPES.includes(decoder[0]));
  return descriptorAt(decoder, DECODER_FIELD_BYTES, DESCRIPTOR_TAGS.config);
}

/** A descriptor is a tag, a length at seven bits a byte, and the body given here. */
function descriptorAt(
  bytes: Uint8Array,
  start: number,
  tag: number,
): Uint8Array {
  assertReadable(bytes[start] === tag);
  let at = start;
  let size = 0;
  do {
    size = size * 128 + (bytes[++at] & 127);
  } while (bytes[at] & 128);
  return bytes.subarray(at + 1, at + 1 + size);
}
