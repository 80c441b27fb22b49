type UnderWay = {
  phase: 'recording' | 'paused';
  path: string;
  notice?: string;
};

/** `notice` says why something happened that the user did not ask for. */
export type TakeState =
  | { phase: 'asking' }
  | { phase: 'denied' }
  | { phase: 'ready'; notice?: string }
  | UnderWay
  | { phase: 'naming'; path: string; name: string; notice?: string }
  | { phase: 'saving' }
  | { phase: 'unsaved'; path: string; name: string; notice: string }
  | { phase: 'kept'; projectId: string };

export type TakeListener = {
  onState(state: TakeState): void;
  /** About ten times a second. `level` runs from 0 to 1; the time excludes pauses. */
  onMeter(level: number, elapsedMs: number): void;
};

/** Calls take effect in order, and do nothing in a phase that they do not suit. None rejects. */
export interface Take {
  /** Asks for the microphone, and starts the meter. */
  ask(): Promise<void>;
  /** Before Start, the microphone is only on in the foreground. */
  setForeground(isForeground: boolean): Promise<void>;
  start(): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
  /** Without a name, the one on offer is used. */
  keep(name?: string): Promise<void>;
  /** Gives the microphone back, and keeps whatever was recorded. */
  close(): Promise<void>;
}

export function isUnderWay(state: TakeState): state is UnderWay {
  return state.phase === 'recording' || state.phase === 'paused';
}
