/** What every host's files and database reject with when the disk is full. */
export class StorageFullError extends Error {
  constructor() {
    super('Not enough storage');
  }
}
