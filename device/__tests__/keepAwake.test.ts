import { createKeepAwake } from '../keepAwake';
import { nextTask } from './native/platform';

const mockWindow = { tags: new Set<string>() as Set<string> | null };

jest.mock('expo-modules-core', () => ({
  requireNativeModule: () => ({
    activate: async (tag: string) => mockWindow.tags!.add(tag),
    deactivate: async (tag: string) => mockWindow.tags!.delete(tag),
  }),
}));

test('one release undoes any number of acquires', () => {
  const keepAwake = createKeepAwake();
  keepAwake.acquire();
  keepAwake.acquire();
  expect(mockWindow.tags?.size).toBe(1);
  keepAwake.release();
  expect(mockWindow.tags?.size).toBe(0);
});

test('without an activity both only warn', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  mockWindow.tags = null;
  createKeepAwake().acquire();
  createKeepAwake().release();
  await nextTask();
  expect(warn).toHaveBeenCalledTimes(2);
});
