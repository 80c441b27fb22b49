/** Reads run here; writes are returned as statements, so that callers can commit several at once. */
import * as v from 'valibot';
import type { KeyAndTempo } from '../../chart/types';
import type { Database, SqlRow, SqlStatement } from '../../services/database';
import type { Project } from '../types';
import { checked, KEY_AND_TEMPO_COLUMNS } from './columns';

const FLAG = v.pipe(
  v.number(),
  v.transform(value => value !== 0),
);

const PROJECT_ROW = v.object({
  ...KEY_AND_TEMPO_COLUMNS,
  id: v.string(),
  name: v.string(),
  createdAt: v.string(),
  openedAt: v.nullable(v.string()),
  sourceType: v.picklist(['import', 'recording']),
  audioPath: v.string(),
  originalFormat: v.string(),
  durationMs: v.number(),
  channels: v.picklist([1, 2]),
  sampleRate: v.number(),
  analysisState: v.picklist(['pending', 'analyzing', 'done', 'failed']),
  failureReason: v.nullable(v.string()),
  capo: v.number(),
  transpose: v.number(),
  lastPositionMs: v.number(),
  capoSuggestionDismissed: FLAG,
  loopStartMs: v.nullable(v.number()),
  loopEndMs: v.nullable(v.number()),
  speedPercent: v.number(),
  trainerEnabled: FLAG,
  countInEnabled: FLAG,
});

/** Newest first. */
export async function readProjects(database: Database): Promise<Project[]> {
  const rows = await database.query(
    'SELECT * FROM projects ORDER BY createdAt DESC, rowid DESC',
  );
  return checked(v.array(PROJECT_ROW), rows).map(
    ({ loopStartMs: startMs, loopEndMs: endMs, ...fields }) => ({
      ...fields,
      loop: startMs === null || endMs === null ? null : { startMs, endMs },
    }),
  );
}

export async function readKeyAndTempo(
  database: Database,
  id: string,
): Promise<KeyAndTempo> {
  const [row] = await database.query(
    'SELECT keyRoot, keyMode, tempoBpm FROM projects WHERE id = ?',
    [id],
  );
  return checked(v.object(KEY_AND_TEMPO_COLUMNS), row);
}

export function projectInsert(project: Project): SqlStatement {
  const row = rowOf(project);
  const columns = Object.keys(row);
  return {
    sql: `INSERT INTO projects (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    params: Object.values(row),
  };
}

export function projectUpdate(
  id: string,
  changes: Partial<Project>,
): SqlStatement {
  const row = rowOf(changes);
  const assignments = Object.keys(row).map(column => `${column} = ?`);
  return {
    sql: `UPDATE projects SET ${assignments.join()} WHERE id = ?`,
    params: [...Object.values(row), id],
  };
}

/** Its index, charts and segments go with it. */
export function projectDelete(id: string): SqlStatement {
  return { sql: 'DELETE FROM projects WHERE id = ?', params: [id] };
}

function rowOf({ loop, lastPositionMs, ...fields }: Partial<Project>): SqlRow {
  const row: SqlRow = {};
  for (const [column, value] of Object.entries(fields)) {
    row[column] = typeof value === 'boolean' ? Number(value) : value;
  }
  if (lastPositionMs !== undefined) {
    row.lastPositionMs = Math.round(lastPositionMs);
  }
  if (loop !== undefined) {
    row.loopStartMs = loop && Math.round(loop.startMs);
    row.loopEndMs = loop && Math.round(loop.endMs);
  }
  return row;
}
