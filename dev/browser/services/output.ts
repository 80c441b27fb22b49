import createStretchNode, { type StretchNode } from 'signalsmith-stretch';
import type { AudioOutput } from '../../../src/services/output';
import { createBufferQueue } from './outputQueue';

/** Suspending sooner would keep a stopped queue's fade for the next Play. */
const SLEEP_AFTER_MS = 2000;

type Graph = { context: AudioContext; stretch: StretchNode };

export function createOutput(): AudioOutput {
  let graph: Graph | undefined;
  let sleepTimer: number | undefined;

  return {
    async openQueue(options) {
      clearTimeout(sleepTimer);
      if (graph?.context.sampleRate !== options.sampleRate) {
        const previous = graph;
        graph = await createGraph(options.sampleRate);
        await previous?.context.close();
      }
      await graph.context.resume();
      return createBufferQueue(graph.context, graph.stretch, options);
    },
    async suspend() {
      clearTimeout(sleepTimer);
      sleepTimer = window.setTimeout(
        () => graph?.context.suspend(),
        SLEEP_AFTER_MS,
      );
    },
  };
}

async function createGraph(sampleRate: number): Promise<Graph> {
  const context = new AudioContext({ sampleRate });
  const stretch = await createStretchNode(context);
  stretch.connect(context.destination);
  return { context, stretch };
}
