export class AnalysisCancelledError extends Error {
  constructor() {
    super('The analysis was cancelled.');
  }
}

/** Native work cannot be stopped, so this stops waiting for it, and starts none once cancelled. */
export function unlessCancelled<T>(
  signal: AbortSignal | undefined,
  work: () => Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(new AnalysisCancelledError());
    if (signal?.aborted) {
      cancel();
      return;
    }
    signal?.addEventListener('abort', cancel);
    work()
      .finally(() => signal?.removeEventListener('abort', cancel))
      .then(resolve, reject);
  });
}
