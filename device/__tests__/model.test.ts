import { disk, ROOT } from './native/disk';
import { session } from './native/onnxRuntime';
import { readFileSync, writeFileSync } from 'node:fs';
import { StorageFullError } from '../../src/services/errors';
import { createModel } from '../model';
import { describeOn, describeOnBoth } from './native/platform';

const INPUTS = { audio: { data: Float32Array.of(1, 2), dims: [1, 2] } };
const OUTPUTS = { doubled: { data: Float32Array.of(2, 4), dims: [1, 2] } };

beforeEach(() => {
  session.loadModel.mockClear();
  writeFileSync(`${ROOT}/bundle/model/chords.onnx`, 'this release');
  writeFileSync(`${ROOT}/caches/chords.onnx`, 'an earlier release');
});

describeOnBoth(() => {
  test("this release's model loads once, by path", async () => {
    const model = createModel();
    expect(await Promise.all([model.run(INPUTS), model.run(INPUTS)])).toEqual([
      OUTPUTS,
      OUTPUTS,
    ]);
    expect(
      session.loadModel.mock.calls.map(([path]) => readFileSync(path, 'utf8')),
    ).toEqual(['this release']);
    expect(session.loadModel.mock.calls[0][1]).toMatchObject({
      intraOpNumThreads: 1,
      enableMemPattern: false,
    });
  });
});

describeOn('android', () => {
  test('a load that failed is tried again', async () => {
    const model = createModel();
    disk.isFull = true;
    await expect(model.run(INPUTS)).rejects.toThrow(StorageFullError);
    disk.isFull = false;
    expect(await model.run(INPUTS)).toEqual(OUTPUTS);
  });
});

test('the string that a run rejects with becomes an error', async () => {
  session.run.mockRejectedValueOnce('Invalid rank for input');
  await expect(createModel().run(INPUTS)).rejects.toEqual(
    new Error('Invalid rank for input'),
  );
});
