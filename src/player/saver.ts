const DEBOUNCE_MS = 1000;
/** A little under the promised 5 s, since progress arrives in steps. */
const WHILE_PLAYING_MS = 4500;

type Saver = {
  /** After a change, once changes have stopped for a second. */
  soon(): void;
  /** On playback's progress, which keeps coming where the system halts timers. */
  ifDue(): void;
  now(): void;
};

export function createSaver(save: () => void): Saver {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let savedAtMs = Date.now();

  function now(): void {
    clearTimeout(timer);
    savedAtMs = Date.now();
    save();
  }

  return {
    now,
    soon() {
      clearTimeout(timer);
      timer = setTimeout(now, DEBOUNCE_MS);
    },
    ifDue() {
      if (Date.now() - savedAtMs >= WHILE_PLAYING_MS) {
        now();
      }
    },
  };
}
