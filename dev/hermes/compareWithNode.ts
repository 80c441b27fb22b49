import { readdirSync, readFileSync } from 'node:fs';
import { createPcmDecoder } from '../../test/standIns/decoder';
import { createMemoryFiles } from '../../test/standIns/files';
import { join, strum, talk, toWav } from '../../test/synth';
import { unmet, type Problems } from '../phone/problems';
import { describeContainer } from './jobs/container';
import { replayAnalysis } from './jobs/replay';
import { describeTheory } from './jobs/theory';
import { recordNativeResults } from './recordNativeResults';
import { runInHermes } from './vm';

const FIXTURES = 'test/fixtures/audio';
const REHEARSAL = 'audio/rehearsal';

/** Runs the container, analysis and theory code in both engines. */
export async function compareWithNode(): Promise<Problems> {
  const statements: Record<string, boolean> = {};
  function compare(subject: string, inHermes: object, inNode: object): void {
    statements[`Hermes and Node agree on ${subject}`] =
      JSON.stringify(inHermes) === JSON.stringify(inNode);
  }

  for (const name of readdirSync(FIXTURES)) {
    const bytes = new Uint8Array(readFileSync(`${FIXTURES}/${name}`));
    compare(
      name,
      runInHermes('describeContainer', bytes),
      await describeContainer(bytes),
    );
  }

  const sound = join(
    strum('G D/F# Em7 C G D C G'),
    talk(30),
    strum('Am Dm E7 Am F G E7 Am Dm Am E7 Am', { beatsPerChord: 3 }),
  );
  const files = createMemoryFiles({ [REHEARSAL]: toWav(sound) });
  const results = await recordNativeResults(
    { files, decoder: createPcmDecoder() },
    REHEARSAL,
  );
  const chart = await replayAnalysis(results);
  compare('the analysis', runInHermes('replayAnalysis', results), chart);
  compare(
    'the theory',
    runInHermes('describeTheory', chart),
    describeTheory(chart),
  );
  return unmet(statements);
}
