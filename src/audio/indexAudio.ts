import type { AudioIndex } from './audioIndex';
import { parseAudio } from './containers/parseAudio';
import { openSource, type ReadableFiles } from './containers/source';
import { checkedChannels, checkedDurationMs } from './limits';

/** Rejects with `AudioRejectedError` when the file is unreadable or past a limit. */
export async function indexAudio(
  files: ReadableFiles,
  path: string,
): Promise<AudioIndex> {
  const audio = await parseAudio(await openSource(files, path));
  return {
    ...audio,
    channels: checkedChannels(audio.channels),
    durationMs: checkedDurationMs(audio.frameCount, audio.sampleRate),
  };
}
