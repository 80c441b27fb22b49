import { decodeWithMemoryBlock } from './native/audio';
import { createDecoder } from '../decoder';
import { NativeBuffer } from './native/audioGraph';

test('a slice is decoded from memory, at the rate asked for, to one array a channel', async () => {
  const stereo = new NativeBuffer(2, 1);
  stereo.channels[1][0] = 0.5;
  decodeWithMemoryBlock.mockResolvedValueOnce(stereo);
  const slice = Uint8Array.of(1, 2, 3);

  expect(await createDecoder().decode(slice.buffer, 22_050)).toEqual([
    Float32Array.of(0),
    Float32Array.of(0.5),
  ]);
  expect(decodeWithMemoryBlock).toHaveBeenCalledWith(slice, 22_050);
});

test('an unreadable slice rejects', async () => {
  decodeWithMemoryBlock.mockRejectedValueOnce(new Error('Failed to decode'));
  await expect(
    createDecoder().decode(new ArrayBuffer(3), 22_050),
  ).rejects.toThrow('Failed to decode');
});
