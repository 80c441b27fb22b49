/** Every path is made from an id, so nothing that a user types reaches one. */
export const AUDIO_FOLDER = 'audio';
export const CHECKPOINT_FOLDER = 'checkpoints';
/** Recordings that are not projects yet. Never swept. */
export const TAKE_FOLDER = 'takes';
/** Audio whose database was lost, until it has projects again. Never swept. */
export const RESCUE_FOLDER = 'rescued';

type Take = { id: string; startedAt: Date };

export function audioPathOf(id: string): string {
  return `${AUDIO_FOLDER}/${id}`;
}

export function checkpointPathOf(id: string): string {
  return `${CHECKPOINT_FOLDER}/${id}`;
}

export function rescuePathOf(id: string): string {
  return `${RESCUE_FOLDER}/${id}`;
}

/** After a kill, the file's name is all that is known of a take. */
export function takePathOf({ id, startedAt }: Take): string {
  return `${TAKE_FOLDER}/${startedAt.getTime()}_${id}.wav`;
}

export function isTakePath(path: string): boolean {
  return /\/\d+_[\w-]+\.wav$/.test(path);
}

export function takeAt(path: string): Take {
  const [, startedMs, id] = path.split(/[/_.]/);
  return { id, startedAt: new Date(Number(startedMs)) };
}
