import { documentPicker } from './native/prompts';
import { createPicker } from '../picker';

test('one audio file is picked, even when its provider gives no name or size', async () => {
  documentPicker.pick.mockResolvedValue([
    { uri: 'file:///a', name: null, size: null, type: null },
  ]);
  expect(await createPicker().pickAudio()).toEqual({
    uri: 'file:///a',
    name: '',
    size: null,
  });
  expect(documentPicker.pick.mock.lastCall[0]).toMatchObject({
    mode: 'import',
    type: ['public.audio'],
    allowMultiSelection: false,
  });
});

test('cancelling, which rejects with a plain object on iOS, gives null', async () => {
  documentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await createPicker().pickAudio()).toBeNull();
});

test('any other failure is passed on', async () => {
  documentPicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(createPicker().pickAudio()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});
