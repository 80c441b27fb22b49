/** Tasks and microtasks in a phone's order, which the VM alone does not keep, with a stopwatch. */
export type Thread = 'js' | 'worklet';

const tasks: { thread: Thread; run(): void }[] = [];
const microtasks: (() => void)[] = [];

/** How long each finished task ran, with its microtasks. The clock counts whole milliseconds. */
export const stretchesMs: Record<Thread, number[]> = { js: [], worklet: [] };

// The VM's promises schedule themselves through this.
Object.assign(globalThis, {
  setImmediate: (callback: () => void) => microtasks.push(callback),
});

export function nextTask(thread: Thread): Promise<void> {
  return new Promise(run => tasks.push({ thread, run }));
}

export function runUntilIdle(): void {
  runMicrotasks();
  for (let task = tasks.shift(); task; task = tasks.shift()) {
    const startedMs = Date.now();
    task.run();
    runMicrotasks();
    stretchesMs[task.thread].push(Date.now() - startedMs);
  }
}

function runMicrotasks(): void {
  while (microtasks.length > 0) {
    microtasks.shift()!();
  }
}
