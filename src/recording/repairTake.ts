import { littleEndian } from '../audio/containers/bytes';
import { parseAudio } from '../audio/containers/parseAudio';
import { bytesPerFrame } from '../audio/containers/pcm/encodings';
import { openSource } from '../audio/containers/source';
import type { ParsedAudio } from '../audio/containers/types';
import { AudioRejectedError } from '../audio/errors';
import { MAX_DURATION_MS } from '../audio/limits';
import type { Files } from '../services/files';

const SIZE_FIELD_BYTES = 4;
const RIFF_CONTENT_OFFSET = 8;

/**
 * Sets a take's WAV header to the audio that is really there, up to the limit.
 * A kill leaves its sizes unfilled or stale. False when there is no audio.
 */
export async function repairTake(files: Files, path: string): Promise<boolean> {
  const size = await files.size(path);
  const audio = size ? await parseTake(files, path) : null;
  if (!size || audio?.layout.kind !== 'pcm') {
    return false;
  }
  const { encoding, dataOffset } = audio.layout;
  const frameBytes = bytesPerFrame({ ...audio, encoding });
  const frameCount = Math.floor(
    Math.min(
      (size - dataOffset) / frameBytes,
      (MAX_DURATION_MS * audio.sampleRate) / 1000,
    ),
  );
  if (frameCount === 0) {
    return false;
  }
  const end = dataOffset + frameCount * frameBytes;
  // Each chunk's size lies just before its content.
  for (const offset of [dataOffset, RIFF_CONTENT_OFFSET]) {
    const field = Uint8Array.from(littleEndian(end - offset, SIZE_FIELD_BYTES));
    await files.write(path, offset - SIZE_FIELD_BYTES, field);
  }
  return true;
}

async function parseTake(
  files: Files,
  path: string,
): Promise<ParsedAudio | null> {
  try {
    return await parseAudio(await openSource(files, path));
  } catch (error) {
    if (error instanceof AudioRejectedError) {
      return null;
    }
    throw error;
  }
}
