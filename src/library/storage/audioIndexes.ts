import * as v from 'valibot';
import { audioIndexSchema, type AudioIndex } from '../../audio/audioIndex';
import type { Database, SqlStatement } from '../../services/database';
import { checked, jsonColumn } from './columns';

const INDEX_ROW = v.object({ audioIndex: jsonColumn(audioIndexSchema) });

export async function readAudioIndex(
  database: Database,
  projectId: string,
): Promise<AudioIndex> {
  const [row] = await database.query(
    'SELECT audioIndex FROM audioIndexes WHERE projectId = ?',
    [projectId],
  );
  return checked(INDEX_ROW, row).audioIndex;
}

export function audioIndexReplace(
  projectId: string,
  index: AudioIndex,
): SqlStatement {
  return {
    sql: 'REPLACE INTO audioIndexes (projectId, audioIndex) VALUES (?, ?)',
    params: [projectId, JSON.stringify(index)],
  };
}
