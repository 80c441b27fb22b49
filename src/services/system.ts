export interface KeepAwake {
  acquire(): void;
  release(): void;
}

export interface BackgroundWork {
  /** Keeps the app running in the background until `work` settles. */
  run<T>(work: () => Promise<T>): Promise<T>;
}

export interface Preferences {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type SharedText = { title: string; fileName: string; text: string };

export interface ShareSheet {
  /** Also resolves when the user cancels. */
  share(content: SharedText): Promise<void>;
}
