import type { Tensors } from '../services/model';

/** A memory pattern would take a second set of buffers in the third window, and gain no speed. */
export const SESSION_OPTIONS = {
  intraOpNumThreads: 1,
  enableMemPattern: false,
};

type Session<Input> = {
  run(
    feeds: Record<string, Input>,
  ): Promise<Record<string, { data: unknown; dims: readonly number[] }>>;
};

/** Every host's ONNX Runtime has the same API, but a `Tensor` class of its own. */
export async function runSession<Input>(
  session: Session<NoInfer<Input>>,
  HostTensor: new (
    type: 'float32',
    data: Float32Array,
    dims: readonly number[],
  ) => Input,
  inputs: Tensors,
): Promise<Tensors> {
  const outputs = await session.run(
    Object.fromEntries(
      Object.entries(inputs).map(([name, { data, dims }]) => [
        name,
        new HostTensor('float32', data, dims),
      ]),
    ),
  );
  return Object.fromEntries(
    Object.entries(outputs).map(([name, { data, dims }]) => [
      name,
      { data: data as Float32Array, dims },
    ]),
  );
}
