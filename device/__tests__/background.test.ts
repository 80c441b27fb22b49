import { createBackgroundWork } from '../background';

const mockLock = { isHeld: false };

jest.mock('react-native-background-timer', () => ({
  start: () => (mockLock.isHeld = true),
  stop: () => (mockLock.isHeld = false),
}));

test('the one lock is held until the last piece of work ends', async () => {
  const background = createBackgroundWork();
  const heldAfterInner = await background.run(async () => {
    await background.run(async () => undefined);
    return mockLock.isHeld;
  });
  expect([heldAfterInner, mockLock.isHeld]).toEqual([true, false]);
});

test('work that fails releases it too', async () => {
  await expect(
    createBackgroundWork().run(() => Promise.reject(new Error('Damaged'))),
  ).rejects.toThrow('Damaged');
  expect(mockLock.isHeld).toBe(false);
});
