/** A file outside the app. Only the host that picked it can resolve `uri`. */
export type PickedFile = { uri: string; name: string; size: number | null };

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickAudio(): Promise<PickedFile | null>;
}

/**
 * The app's own storage. A path is relative, `folder/name`, and its folder is
 * made on demand. A failed write can leave a partial file for the caller to remove.
 */
export interface Files {
  copyIn(source: PickedFile, path: string): Promise<void>;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  /**
   * Gives fewer bytes at the end of the file. It settles in a later task, so a
   * loop of reads lets the screen draw.
   */
  read(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file if needed, and keeps the bytes outside the range. */
  write(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Atomic. `to` must not exist. */
  move(from: string, to: string): Promise<void>;
  /** A missing file is not an error. */
  remove(path: string): Promise<void>;
  /** The names in a folder; none when it does not exist. */
  list(folder: string): Promise<string[]>;
  freeBytes(): Promise<number>;
}
