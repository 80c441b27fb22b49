/** `data` covers its whole buffer: the phone's runtime ignores a view's offset. */
export type Tensor = { data: Float32Array; dims: readonly number[] };
export type Tensors = Record<string, Tensor>;

/** The bundled chord model, run off the JS thread. It loads on first use. */
export interface ModelRunner {
  run(inputs: Tensors): Promise<Tensors>;
}
