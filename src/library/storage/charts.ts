/**
 * Segments are rows, but travel to and from SQLite as one JSON text: a value at
 * a time, the thousands in a long recording would hold up the JS thread.
 */
import * as v from 'valibot';
import type { Chart } from '../../chart/types';
import type { Database, SqlStatement } from '../../services/database';
import { checked, jsonColumn, KEY_AND_TEMPO_COLUMNS } from './columns';
import { fromRow, toRow, type SegmentRow } from './segmentRows';

type Edition = 'detected' | 'corrected';

/** Too long to check item by item on opening. The table's constraints guard segments. */
function longList<Item>(): v.GenericSchema<string, Item[]> {
  return jsonColumn(v.custom<Item[]>(Array.isArray));
}

const CHART_ROW = v.object({
  ...KEY_AND_TEMPO_COLUMNS,
  tuningCents: v.nullable(v.number()),
  parts: jsonColumn(
    v.array(
      v.object({
        ...KEY_AND_TEMPO_COLUMNS,
        startMs: v.number(),
        endMs: v.number(),
        name: v.nullable(v.string()),
      }),
    ),
  ),
  beatsMs: longList<number>(),
  beatPlaces: longList<number>(),
  segments: v.pipe(longList<SegmentRow>(), v.nonEmpty(), v.mapItems(fromRow)),
});

const CHARTS = v.object({
  detected: CHART_ROW,
  corrected: v.nullish(CHART_ROW, null),
});

export type Charts = { detected: Chart; corrected: Chart | null };

export async function readCharts(
  database: Database,
  projectId: string,
): Promise<Charts> {
  const rows = await database.query(
    `SELECT *, (
       SELECT json_group_array(json_array(
         startMs, endMs, root, quality, bass, confidence, json(alternatives)
       ))
       FROM (
         SELECT * FROM chordSegments
         WHERE projectId = charts.projectId AND edition = charts.edition ORDER BY id
       )
     ) AS segments
     FROM charts WHERE projectId = ?`,
    [projectId],
  );
  return checked(
    CHARTS,
    Object.fromEntries(rows.map(row => [row.edition, row])),
  );
}

/** Null removes the edition. The project takes the key and tempo of the chart then in force. */
export function chartReplace(
  projectId: string,
  edition: Edition,
  chart: Chart | null,
): SqlStatement[] {
  const owner = [projectId, edition];
  const removal = {
    sql: 'DELETE FROM charts WHERE projectId = ? AND edition = ?',
    params: owner,
  };
  const summary = {
    sql: `UPDATE projects SET (keyRoot, keyMode, tempoBpm) = (
            SELECT keyRoot, keyMode, tempoBpm FROM charts
            WHERE projectId = projects.id ORDER BY edition = 'corrected' DESC
          ) WHERE id = ?`,
    params: [projectId],
  };
  if (!chart) {
    return [removal, summary];
  }
  const { keyRoot, keyMode, tempoBpm, tuningCents } = chart;
  const lists = [chart.parts, chart.beatsMs, chart.beatPlaces].map(list =>
    JSON.stringify(list),
  );
  return [
    removal,
    {
      sql: `INSERT INTO charts
              (projectId, edition, keyRoot, keyMode, tempoBpm, tuningCents, parts, beatsMs, beatPlaces)
            VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      params: [...owner, keyRoot, keyMode, tempoBpm, tuningCents, ...lists],
    },
    {
      sql: `WITH parsed AS MATERIALIZED (SELECT key, jsonb(value) AS value FROM json_each(?))
            INSERT INTO chordSegments
              (projectId, edition, id, startMs, endMs, root, quality, bass, confidence, alternatives)
            SELECT ?, ?, key, value ->> 0, value ->> 1, value ->> 2, value ->> 3,
              value ->> 4, value ->> 5, value -> 6
            FROM parsed`,
      params: [JSON.stringify(chart.segments.map(toRow)), ...owner],
    },
    summary,
  ];
}
