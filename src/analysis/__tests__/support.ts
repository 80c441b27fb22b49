import { createInlineCompute } from '../../../dev/node/compute';
import { loadNodeModel } from '../../../dev/node/model';
import { createPcmDecoder } from '../../../test/standIns/decoder';
import { createMemoryFiles } from '../../../test/standIns/files';
import { toWav, type Pcm } from '../../../test/synth';
import { indexAudio } from '../../audio/indexAudio';
import { createAudioReader, type AudioReader } from '../../audio/reader';
import { chordOf, keyOf } from '../../chart/lookups';
import type { Chart, KeyAndTempo } from '../../chart/types';
import type { ModelRunner } from '../../services/model';
import { chordName, keyName } from '../../theory/names';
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
  return chart.segments
    .map(chordOf)
    .map(chord => (chord ? chordName(chord, keyOf(chart)) : 'N'))
    .join(' ')
    .replace(/♯/g, '#')
    .replace(/♭/g, 'b');
}

export function keyNameOf(piece: KeyAndTempo): string {
  return keyName(keyOf(piece));
}
