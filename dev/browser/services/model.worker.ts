import { expose } from 'comlink';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { runSession, SESSION_OPTIONS } from '../../../src/analysis/runSession';
import type { ModelRunner } from '../../../src/services/model';

const MODEL_URL = new URL('../../../assets/model/chords.onnx', import.meta.url);

env.wasm.numThreads = 1;
const session = InferenceSession.create(MODEL_URL.href, SESSION_OPTIONS);
// A failure to load is reported by each run.
session.catch(() => {});

expose({
  run: async inputs => runSession(await session, Tensor, inputs),
} satisfies ModelRunner);
