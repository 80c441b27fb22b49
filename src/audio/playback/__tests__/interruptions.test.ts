import { openPlayback, readNumbered } from './openPlayback';

afterEach(() => jest.restoreAllMocks());

describe('trouble', () => {
  test('plays up to damage, pauses and says why, and can go on past it', async () => {
    const { playback, output, read, listener, statuses } = openPlayback();
    read
      .mockImplementationOnce(readNumbered)
      .mockRejectedValueOnce(new Error('Damaged'));
    playback.play();
    await output.advance(1000);
    expect(listener.onError.mock.calls).toEqual([['Damaged']]);
    expect(statuses()).toEqual(['playing', 'paused']);
    expect(playback.positionMs()).toBe(250);

    playback.seek(5000);
    playback.play();
    await output.advance(100);
    expect(playback.positionMs()).toBe(5100);
  });

  test('an output that will not open is reported', async () => {
    const { playback, output, listener, statuses } = openPlayback();
    jest
      .spyOn(output, 'openQueue')
      .mockRejectedValueOnce(new Error('In a call'));
    playback.play();
    await output.advance(100);
    expect(listener.onError.mock.calls).toEqual([['In a call']]);
    expect(statuses()).toEqual(['playing', 'paused']);
  });

  test('the position waits for a slow decode', async () => {
    const { playback, output, read, holdNextRead } = openPlayback();
    read.mockImplementationOnce(readNumbered);
    const release = holdNextRead();
    playback.play();
    await output.advance(2000);
    expect(playback.positionMs()).toBe(250);
    release();
    await output.advance(500);
    expect(playback.positionMs()).toBe(750);
  });
});

describe('the system', () => {
  test.each(['pause', 'interrupted', 'unplugged'] as const)(
    '%s pauses, and the lock screen resumes',
    async event => {
      const { playback, output, mediaSession, statuses } = openPlayback();
      playback.seek(1000);
      expect(mediaSession.shown()).toBeNull();
      playback.play();
      await output.advance(400);
      mediaSession.emit(event);
      await output.advance(400);
      expect(mediaSession.shown()).toEqual({
        title: 'Song',
        playing: false,
        positionMs: 1400,
        durationMs: 20_000,
        speed: 1,
      });
      mediaSession.emit('play');
      expect(statuses()).toEqual(['playing', 'paused', 'playing']);
    },
  );

  test('disposing in the middle of a read leaves nothing behind', async () => {
    const { playback, output, mediaSession, statuses, holdNextRead } =
      openPlayback();
    const release = holdNextRead();
    playback.play();
    await output.advance(0);
    playback.dispose();
    release();
    mediaSession.emit('play');
    await output.advance(500);
    expect(output.heard()).toEqual([]);
    expect([
      output.openQueues(),
      output.isAwake(),
      mediaSession.shown(),
    ]).toEqual([0, false, null]);
    expect(statuses()).toEqual(['playing']);
  });
});
