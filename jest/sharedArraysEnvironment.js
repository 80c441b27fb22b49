const { TestEnvironment } = require('jest-environment-node');

/** ONNX Runtime refuses the typed arrays of Jest's sandbox, so tests get Node's. */
module.exports = class SharedArraysEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, {
      ArrayBuffer,
      BigInt64Array,
      Float32Array,
      Uint8Array,
    });
  }
};
