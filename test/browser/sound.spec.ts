/** These tests measure the audio that the page really plays. */
import { strum, toWav } from '../synth';
import { importSong } from './support/app';
import { listenTo, type Ear } from './support/listen';
import {
  excerpt,
  longestSilenceMs,
  pipTimes,
  repeatError,
  toneNear,
  type Sound,
} from './support/measure';
import { PlayerPage } from './support/player';
import { expect, test } from './support/test';

/** Each chord lasts a second, and has a pip of its own pitch half-way, far above the chord. */
const PIP_HZ = { G: 7000, C: 8000, D: 9000, Em: 10_000 };
const PIP_SECONDS = 0.04;
const PIP_GAIN = 0.25;
const G3_HZ = 196;
const FIRST_CLICK_HZ = 1760;
const CLICK_HZ = 1320;
/** The stretcher can move a short sound by a part of its block. */
const STRETCH_TOLERANCE_SECONDS = 0.03;

function markedSong(): Uint8Array {
  const song = strum('G C D Em', {
    beatsPerChord: 2,
    repeat: 3,
    sampleRate: 44_100,
  });
  const pitches = Object.values(PIP_HZ);
  const marked = song.channels[0].map((sample, frame) => {
    const seconds = frame / song.sampleRate;
    const envelope = Math.max(
      0,
      1 - Math.abs((seconds % 1) - 0.5) / (PIP_SECONDS / 2),
    );
    const hertz = pitches[Math.floor(seconds) % pitches.length];
    return (
      0.7 * sample +
      PIP_GAIN * envelope * Math.sin(2 * Math.PI * hertz * seconds)
    );
  });
  return toWav({ ...song, channels: [marked] });
}

function chordsHeard(sound: Sound): { names: string; times: number[] } {
  const pips = Object.entries(PIP_HZ)
    .flatMap(([name, hertz]) =>
      pipTimes(sound, hertz, PIP_GAIN / 6).map(time => ({ name, time })),
    )
    .sort((first, second) => first.time - second.time);
  return {
    names: pips.map(pip => pip.name).join(' '),
    times: pips.map(pip => pip.time),
  };
}

function expectGaps(
  times: number[],
  gaps: number[],
  toleranceSeconds: number,
): void {
  const errors = gaps.map((gap, index) =>
    Math.abs(times[index + 1] - times[index] - gap),
  );
  expect(Math.max(...errors), `Heard at ${times.join(', ')} s`).toBeLessThan(
    toleranceSeconds,
  );
}

let ear: Ear;
let player: PlayerPage;

test.beforeEach(async ({ page, touch }) => {
  ear = await listenTo(page);
  player = new PlayerPage(page, touch);
  await page.goto('/');
  await importSong(page, { name: 'Marked.wav', bytes: markedSong() });
});

test('a loop repeats sample for sample, with no gap', async () => {
  await player.setLoop('C', 'D');
  await player.play();

  const sound = await ear.hear(6);
  const { names, times } = chordsHeard(sound);
  expect(names).toBe('C D C D C D');
  const passes = excerpt(sound, times[1], 6);
  expect(longestSilenceMs(passes)).toBeLessThan(2);
  expect(repeatError(passes, times[2] - times[0])).toBeLessThan(0.001);
});

for (const percent of [50, 125]) {
  test(`${percent}% speed keeps the pitch, and the position in step`, async () => {
    const chordSeconds = 100 / percent;
    await player.setSpeed(percent);
    await player.play();
    await ear.hear(3 * chordSeconds);
    await player.pause();

    const sound = await ear.hearUntilSilent();
    const { names, times } = chordsHeard(sound);
    expect(names).toMatch(/^G C D/);
    expectGaps(times, [chordSeconds, chordSeconds], STRETCH_TOLERANCE_SECONDS);

    const tone = toneNear(excerpt(sound, 0, chordSeconds), G3_HZ);
    expect(tone.amplitude).toBeGreaterThan(0.02);
    expect(Math.abs(tone.cents)).toBeLessThan(15);

    const sinceFirstPip = sound.samples.length / sound.sampleRate - times[0];
    const heardSeconds = 0.5 + sinceFirstPip / chordSeconds;
    const middleOfShownSecond = (await player.positionSeconds()) + 0.5;
    expect(Math.abs(middleOfShownSecond - heardSeconds)).toBeLessThan(0.85);
  });
}

test('the trainer plays each pass faster, up to full speed, with no gap', async ({
  page,
}) => {
  await player.setLoop('C', 'D');
  await player.setSpeed(90);
  await player.openSpeed();
  await page.getByRole('switch', { name: 'Trainer' }).tap();
  await player.closeSheet();
  await player.play();

  const sound = await ear.hear(8.3);
  const { names, times } = chordsHeard(sound);
  expect(names).toBe('C D C D C D C D');
  [90, 95, 100, 100].forEach((percent, pass) =>
    expectGaps(
      times.slice(2 * pass),
      [100 / percent],
      STRETCH_TOLERANCE_SECONDS,
    ),
  );
  expect(longestSilenceMs(excerpt(sound, times[1], 8.3))).toBeLessThan(5);
  await expect(player.button('Speed 100%')).toBeVisible();
});

test('the count-in clicks one bar, and the song enters on the next beat', async ({
  page,
}) => {
  await player.openSpeed();
  await page.getByRole('switch', { name: 'Count-in' }).tap();
  await player.closeSheet();
  await player.tapChord('G', 1);
  await player.play();

  const sound = await ear.hear(3);
  const countIn = excerpt(sound, 0, 1.8);
  const { names, times } = chordsHeard(sound);
  const clicks = [
    ...pipTimes(countIn, FIRST_CLICK_HZ, 0.1),
    ...pipTimes(countIn, CLICK_HZ, 0.1),
  ];
  expect(clicks).toHaveLength(4);
  expect(names).toBe('G');
  // The pip falls on the song's second beat.
  expectGaps([...clicks, ...times], [0.5, 0.5, 0.5, 1], 0.07);
});
