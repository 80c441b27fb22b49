import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import { writeChart } from '../src/analysis/charting/writeChart';
import type { Compute } from '../src/services/compute';

export function createCompute(): Compute {
  let runtime: WorkletRuntime | undefined;
  return {
    writeChart(hearing) {
      runtime ??= createWorkletRuntime({ name: 'analysis' });
      return runOnRuntimeAsync(runtime, writeChart, hearing);
    },
  };
}
