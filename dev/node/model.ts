import path from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { runSession, SESSION_OPTIONS } from '../../src/analysis/runSession';
import type { ModelRunner } from '../../src/services/model';

const MODEL_PATH = path.join(__dirname, '../../assets/model/chords.onnx');

/** The bundled model on one thread, already loaded so that timings leave that out. */
export async function loadNodeModel(): Promise<ModelRunner> {
  const session = await InferenceSession.create(MODEL_PATH, SESSION_OPTIONS);
  return { run: inputs => runSession(session, Tensor, inputs) };
}
