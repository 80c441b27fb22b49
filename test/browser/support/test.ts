import { test as base, expect } from '@playwright/test';
import { createTouch, type Touch } from './touch';

/** Every browser test also fails on an uncaught error or a request that leaves localhost. */
export const test = base.extend<{ touch: Touch; guard: void }>({
  touch: async ({ page }, provide) => provide(await createTouch(page)),

  guard: [
    async ({ context }, provide) => {
      const faults: string[] = [];
      context.on('weberror', fault => faults.push(String(fault.error().stack)));
      context.on('request', request => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== 'localhost') {
          faults.push(`Request to ${request.url()}`);
        }
      });
      await provide();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
