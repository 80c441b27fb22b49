import { wrap } from 'comlink';
import type { ModelRunner, Tensors } from '../../../src/services/model';

/** The worker loads the model at once, so it is ready before a file is picked. */
export function createModel(): ModelRunner {
  const worker = wrap<ModelRunner>(
    new Worker(new URL('./model.worker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  // A clone of each window would pile up in the worker until it next collects.
  const shared: Tensors = {};
  return {
    run(inputs) {
      for (const [name, { data, dims }] of Object.entries(inputs)) {
        const copy =
          shared[name]?.data.length === data.length
            ? shared[name].data
            : new Float32Array(new SharedArrayBuffer(data.byteLength));
        copy.set(data);
        shared[name] = { data: copy, dims };
      }
      return worker.run(shared);
    },
  };
}
