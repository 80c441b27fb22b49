import type { Middleware } from '@reduxjs/toolkit';
import type { AppDispatch, RootState } from '../app/store';
import { createInTurn } from '../common/inTurn';
import { runAnalysisJob } from './analysisJob';

/**
 * Runs a job for whichever project heads the queue, whatever screen is open.
 * Leaving the queue aborts it, and the next starts once it has wound down.
 */
export const analysisRunner: Middleware<
  object,
  RootState,
  AppDispatch
> = store => {
  let runningId: string | undefined;
  let controller: AbortController | undefined;
  const inTurn = createInTurn();

  return next => action => {
    const result = next(action);
    const [id] = store.getState().library.queue;
    if (id !== runningId) {
      runningId = id;
      controller?.abort();
      controller = new AbortController();
      const { signal } = controller;
      if (id !== undefined) {
        void inTurn(() => store.dispatch(runAnalysisJob(id, signal)));
      }
    }
    return result;
  };
};
