/** onnxruntime-react-native's JSI side, with a graph that doubles its input. */
import { NativeModules } from 'react-native';

type Feeds = Record<string, { cpuData: Float32Array; dims: number[] }>;

let Tensor: new (type: string, data: Float32Array, dims: number[]) => object;

export const session = {
  inputMetadata: [{ name: 'audio' }],
  outputMetadata: [{ name: 'doubled' }],
  loadModel: jest.fn(),
  run: jest.fn(async ({ audio }: Feeds) => ({
    doubled: new Tensor(
      'float32',
      new Float32Array(audio.cpuData.buffer).map(sample => 2 * sample),
      audio.dims,
    ),
  })),
};

NativeModules.Onnxruntime = {
  install: () =>
    Object.assign(globalThis, {
      OrtApi: {
        listSupportedBackends: () => [{ name: 'cpu' }],
        initOrtOnce: (_logLevel: number, constructor: typeof Tensor) =>
          (Tensor = constructor),
        createInferenceSession: () => session,
      },
    }),
};
