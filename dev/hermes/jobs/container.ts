import { cutSlice } from '../../../src/audio/containers/cutSlice';
import { openSource } from '../../../src/audio/containers/source';
import { AudioRejectedError } from '../../../src/audio/errors';
import { indexAudio } from '../../../src/audio/indexAudio';
import { createMemoryFiles } from '../../../test/standIns/files';

const PATH = 'audio/song';

/** A file's index and every byte of a slice from its middle, or why it is refused. */
export async function describeContainer(bytes: Uint8Array): Promise<object> {
  const files = createMemoryFiles({ [PATH]: bytes });
  try {
    const index = await indexAudio(files, PATH);
    const third = Math.floor(index.frameCount / 3);
    const { frames, file } = await cutSlice(
      await openSource(files, PATH),
      index,
      { start: third, end: 2 * third },
      1,
    );
    return { index, frames, slice: Array.from(file) };
  } catch (error) {
    if (error instanceof AudioRejectedError) {
      return { refused: error.message };
    }
    throw error;
  }
}
