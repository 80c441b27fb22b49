import { wrap } from 'comlink';
import type { Compute } from '../../../src/services/compute';

export function createCompute(): Compute {
  const worker = wrap<Compute>(
    new Worker(new URL('./compute.worker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  return { writeChart: hearing => worker.writeChart(hearing) };
}
