import { wrap } from 'comlink';
import type { ModelRunner } from '../../../src/services/model';

/** The worker loads the model at once, so it is ready before a file is picked. */
export function createModel(): ModelRunner {
  const worker = wrap<ModelRunner>(
    new Worker(new URL('./model.worker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  return { run: inputs => worker.run(inputs) };
}
