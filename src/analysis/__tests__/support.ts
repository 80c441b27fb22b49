import { createInlineCompute } from '../../../dev/node/compute';
import { loadNodeModel } from '../../../dev/node/model';
import { written } from '../../../test/notation';
import { createPcmDecoder } from '../../../test/standIns/decoder';
import { createMemoryFiles } from '../../../test/standIns/files';
import { toWav, type Pcm } from '../../../test/synth';
import { indexAudio } from '../../audio/indexAudio';
import { createAudioReader, type AudioReader } from '../../audio/reader';
import { keyOf } from '../../chart/lookups';
import type { Chart, KeyAndTempo } from '../../chart/types';
import type { ModelRunner } from '../../services/model';
import { keyName } from '../../theory/names';
import { withPlainAccidentals } from '../../theory/spelling';
import { analyzeAudio } from '../analyzeAudio';

let loading: Promise<ModelRunner> | undefined;

export const realModel: ModelRunner = {
  run: async inputs => (await (loading ??= loadNodeModel())).run(inputs),
};

export async function readerOf(sound: Pcm): Promise<AudioReader> {
  const path = 'audio/sound';
  const files = createMemoryFiles({ [path]: toWav(sound) });
  return createAudioReader(
    { files, decoder: createPcmDecoder() },
    path,
    await indexAudio(files, path),
  );
}

/** The chart that the bundled model gives. */
export async function hear(sound: Pcm): Promise<Chart> {
  return analyzeAudio(
    { model: realModel, compute: createInlineCompute() },
    await readerOf(sound),
  );
}

/** As `strum` takes them: `'G D/F# N Em7'`. */
export function chordsOf(chart: Chart): string {
  return withPlainAccidentals(written(chart).replace(/:\S+/g, ''));
}

export function keyNameOf(piece: KeyAndTempo): string {
  return keyName(keyOf(piece));
}
