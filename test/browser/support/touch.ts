/** Real touch events, sent through the DevTools protocol. For a tap, use `locator.tap()`. */
import type { Locator, Page } from '@playwright/test';

const MOVES = 12;
const FRAME_MS = 16;
const LONG_PRESS_MS = 800;
/** A finger that lifts while moving is a fling, and Chromium swallows the next tap. */
const REST_MS = 100;

type Point = { x: number; y: number };
type Target = Locator | Point;

export type Touch = {
  longPress(target: Target): Promise<void>;
  drag(target: Target, by: Partial<Point>): Promise<void>;
  /** Two fingers side by side, from one distance apart to another. */
  pinch(target: Target, fromPx: number, toPx: number): Promise<void>;
};

export async function createTouch(page: Page): Promise<Touch> {
  const devTools = await page.context().newCDPSession(page);

  async function send(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    fingers: Point[],
    thenWaitMs: number,
  ): Promise<void> {
    await devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map((finger, id) => ({ ...finger, id })),
    });
    // The page's own timer fires after the gesture's, however busy the machine is.
    await page.evaluate(
      ms => new Promise(resolve => setTimeout(resolve, ms)),
      thenWaitMs,
    );
  }

  async function move(fingersAt: (progress: number) => Point[]): Promise<void> {
    await send('touchStart', fingersAt(0), FRAME_MS);
    for (let step = 1; step <= MOVES; step++) {
      await send('touchMove', fingersAt(step / MOVES), FRAME_MS);
    }
    await page.waitForTimeout(REST_MS);
    await send('touchEnd', [], 0);
  }

  return {
    async longPress(target) {
      await send('touchStart', [await centreOf(target)], LONG_PRESS_MS);
      await send('touchEnd', [], 0);
    },
    async drag(target, by) {
      const { x, y } = await centreOf(target);
      await move(progress => [
        { x: x + (by.x ?? 0) * progress, y: y + (by.y ?? 0) * progress },
      ]);
    },
    async pinch(target, fromPx, toPx) {
      const { x, y } = await centreOf(target);
      await move(progress => {
        const reach = (fromPx + (toPx - fromPx) * progress) / 2;
        return [
          { x: x - reach, y },
          { x: x + reach, y },
        ];
      });
    },
  };
}

export async function boxOf(
  locator: Locator,
): Promise<Point & { width: number; height: number }> {
  await locator.waitFor();
  return (await locator.boundingBox())!;
}

async function centreOf(target: Target): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  const { x, y, width, height } = await boxOf(target);
  return { x: x + width / 2, y: y + height / 2 };
}
