import { documentPicker } from './native/prompts';
import { createPicker } from '../picker';
import { describeOnBoth } from './native/platform';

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

describeOnBoth(os => {
  test('the size is given only where the copy is still to be made', async () => {
    documentPicker.pick.mockResolvedValue([
      { uri: 'a', name: 'a.mp3', size: 5, type: 'audio/mpeg' },
    ]);
    expect(await createPicker().pickAudio()).toMatchObject({
      size: os === 'ios' ? null : 5,
    });
  });
});
