/** The Player as a user sees and touches it. Chords are named as on screen: 'B♭', 'F♯m7'. */
import { expect, type Locator, type Page } from '@playwright/test';
import { speak, SPOKEN_QUALITIES } from '../../../src/theory/spoken';
import type { Quality } from '../../../src/theory/types';
import { boxOf, type Touch } from './touch';

const THUMB_PX = 8;
const BLOCK_LABEL = /^(.+) (at|held from) ([\d:]+)/;

type Block = {
  spoken: string;
  startSeconds: number;
  /** The remainder of a block that began in an earlier row. */
  isHeld: boolean;
  x: number;
  y: number;
  width: number;
};

export class PlayerPage {
  readonly title: Locator;
  readonly keyAndTempo: Locator;
  readonly card: Locator;
  readonly chord: Locator;
  readonly numeral: Locator;
  readonly tones: Locator;
  readonly soundsAs: Locator;
  readonly nextChord: Locator;
  readonly countdown: Locator;
  readonly beats: Locator;
  readonly timeline: Locator;
  readonly slider: Locator;
  readonly follow: Locator;
  readonly loop: Locator;
  readonly capoBanner: Locator;

  constructor(
    private readonly page: Page,
    private readonly touch: Touch,
  ) {
    const next = page.getByLabel('Next chord', { exact: true }).first();
    this.title = page.getByRole('heading').first();
    this.keyAndTempo = page
      .getByText(/^(\S+ m..or|—) · (≈ \d+ BPM|—)$/)
      .first();
    this.card = page.getByLabel(/^Now: /);
    // react-native-web gives each outermost Text a `dir`.
    this.chord = this.card.locator('div[dir]').first();
    this.numeral = this.card.locator('div[dir]').nth(1);
    this.tones = this.card.locator('div[dir]').nth(2);
    this.soundsAs = this.card.getByText(/^sounds as /);
    this.nextChord = next.locator('div[dir]').nth(1);
    this.countdown = next.getByRole('timer');
    this.beats = next.getByText(/^\d+ beats?$/);
    this.timeline = page.getByRole('group', { name: 'Chord timeline' });
    this.slider = page.getByRole('slider', { name: 'Position' });
    this.follow = page.getByRole('switch', { name: 'Follow' });
    this.loop = page.getByRole('switch', { name: 'Loop' });
    this.capoBanner = page.getByRole('region', { name: 'Capo suggestion' });
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** The blocks that start in view, labelled like "E minor at 1:20". */
  block(name?: string): Locator {
    return this.timeline.getByRole('button', {
      name: new RegExp(`^${name ? spokenName(name) : '.+'} at `),
    });
  }

  /** Every block in view once the timeline is at rest, with its centre. */
  async blocks(): Promise<Block[]> {
    await this.settle();
    const views = await this.timeline
      .getByRole('button')
      .evaluateAll(elements =>
        elements.map(element => {
          const { x, y, width, height } = element.getBoundingClientRect();
          return {
            label: element.ariaLabel!,
            x: x + width / 2,
            y: y + height / 2,
            width,
          };
        }),
      );
    return views.map(({ label, ...place }) => {
      const [, spoken, link, time] = BLOCK_LABEL.exec(label)!;
      const startSeconds = time
        .split(':')
        .reduce((sum, unit) => sum * 60 + Number(unit), 0);
      return { spoken, startSeconds, isHeld: link !== 'at', ...place };
    });
  }

  /** Waits until the timeline has stopped moving. */
  async settle(): Promise<void> {
    // A touch takes a few frames to become a scroll.
    for (let frame = 0; frame < 4; frame++) {
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await expect(this.timeline).not.toHaveAttribute('aria-busy', 'true');
  }

  async play(): Promise<void> {
    await this.button('Play').tap();
    await this.button('Pause').waitFor();
  }

  async pause(): Promise<void> {
    await this.button('Pause').tap();
    await this.button('Play').waitFor();
  }

  /** In whole seconds, as shown. */
  async positionSeconds(): Promise<number> {
    return Number(await this.slider.getAttribute('aria-valuenow'));
  }

  /** By the slider, into that second of the song. */
  async seekTo(seconds: number): Promise<void> {
    const { x, y, width, height } = await boxOf(this.slider);
    const duration =
      Number(await this.slider.getAttribute('aria-valuemax')) + 0.5;
    const share = Math.min(1, (Math.floor(seconds) + 0.5) / duration);
    await this.page.touchscreen.tap(
      x + THUMB_PX / 2 + share * (width - THUMB_PX),
      y + height / 2,
    );
    await this.settle();
  }

  /** Wheels until that second is in view. Any scrolling turns Follow off. */
  async scrollTo(seconds: number): Promise<void> {
    const { height } = await boxOf(this.timeline);
    let before = '';
    for (;;) {
      const blocks = await this.blocks();
      const direction =
        seconds < blocks[0].startSeconds
          ? -1
          : Number(seconds > blocks.at(-1)!.startSeconds);
      if (direction === 0 || JSON.stringify(blocks) === before) {
        return;
      }
      before = JSON.stringify(blocks);
      await this.timeline.hover();
      await this.page.mouse.wheel(0, (direction * height * 3) / 4);
    }
  }

  /** Taps the block that holds that second, and gives the second it starts in. */
  async tapAt(seconds: number): Promise<number> {
    await this.scrollTo(seconds);
    const begun = (await this.blocks()).filter(
      block => block.startSeconds <= seconds,
    );
    const { x, y, startSeconds } = widest(
      begun.filter(block => block.startSeconds === begun.at(-1)!.startSeconds),
    );
    await this.page.touchscreen.tap(x, y);
    return startSeconds;
  }

  async tapChord(name: string, nth = 0): Promise<void> {
    const { x, y } = await this.find(name, nth);
    await this.page.touchscreen.tap(x, y);
  }

  async holdChord(name: string, nth = 0): Promise<void> {
    const { x, y } = await this.find(name, nth);
    await this.touch.longPress({ x, y });
  }

  /** A negative distance drags up, towards later chords. */
  async dragTimeline(dy: number): Promise<void> {
    await this.touch.drag(this.timeline, { y: dy });
    await this.settle();
  }

  /** Above 1 spreads the fingers and zooms in. Only the direction is exact. */
  async pinchTimeline(scale: number): Promise<void> {
    const fromPx = scale > 1 ? 240 / scale : 240;
    await this.touch.pinch(this.timeline, fromPx, fromPx * scale);
    await this.settle();
  }

  async setCapo(fret: number): Promise<void> {
    await this.stepTo('Capo', fret);
  }

  async setTranspose(semitones: number): Promise<void> {
    await this.stepTo('Transpose', semitones);
  }

  /** Opens the sheet with the speed and the Trainer and Count-in switches. */
  async openSpeed(): Promise<void> {
    await this.button(/^Speed \d+%$/).tap();
  }

  async setSpeed(percent: number): Promise<void> {
    await this.openSpeed();
    await this.button(`${Math.round(percent / 25) * 25}%`).tap();
    await this.stepTo('Speed', percent, 5);
    await this.closeSheet();
  }

  /** From the first such chord in view to the first of the other. */
  async setLoop(firstName: string, lastName: string): Promise<void> {
    await this.loop.tap();
    await this.tapChord(firstName);
    await this.page.getByText('Now tap the last chord').waitFor();
    await this.tapChord(lastName);
    await this.page
      .getByText('Now tap the last chord')
      .waitFor({ state: 'hidden' });
  }

  async openMenu(row?: string): Promise<void> {
    await this.button('Menu').tap();
    if (row) {
      await this.page
        .getByRole('dialog')
        .getByLabel(row, { exact: true })
        .tap();
    }
  }

  async closeSheet(): Promise<void> {
    await this.button('Close').tap();
    await this.button('Close').waitFor({ state: 'hidden' });
  }

  /** Of a block that is split over rows, the part that is easiest to hit. */
  private async find(name: string, nth: number): Promise<Block> {
    await this.block(name).nth(nth).waitFor({ state: 'attached' });
    const named = (await this.blocks()).filter(
      block => block.spoken === spokenName(name),
    );
    const { startSeconds } = named.filter(block => !block.isHeld)[nth];
    return widest(named.filter(block => block.startSeconds === startSeconds));
  }

  private async stepTo(label: string, target: number, step = 1): Promise<void> {
    const reading = this.page.getByRole('status', {
      name: new RegExp(`^${label} `),
    });
    const value = async (): Promise<number> =>
      parseInt(
        (await reading.getAttribute('aria-label'))!
          .slice(label.length)
          .replace('−', '-'),
        10,
      );
    const steps = (target - (await value())) / step;
    for (let count = 0; count < Math.abs(steps); count++) {
      await this.button(`${label} ${steps > 0 ? 'up' : 'down'}`).tap();
    }
    await expect.poll(value).toBe(target);
  }
}

function widest(blocks: Block[]): Block {
  return blocks.reduce((best, block) =>
    block.width > best.width ? block : best,
  );
}

function spokenName(name: string): string {
  const [, root, suffix, bass] = /^([A-G][♭♯]?)([^/]*)(?:\/(.+))?$/.exec(name)!;
  const quality = ({ '': 'maj', m: 'min' }[suffix] ?? suffix) as Quality;
  return speak(
    `${root} ${SPOKEN_QUALITIES[quality]}${bass ? ` over ${bass}` : ''}`,
  );
}
