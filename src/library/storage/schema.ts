/**
 * Migration n takes the database from version n − 1 to n. A released one never
 * changes: add the next, with a frozen database as docs/storage.md describes.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
      createdAt TEXT NOT NULL,
      openedAt TEXT,
      sourceType TEXT NOT NULL CHECK (sourceType IN ('import', 'recording')),
      audioPath TEXT NOT NULL UNIQUE,
      originalFormat TEXT NOT NULL,
      durationMs INTEGER NOT NULL CHECK (durationMs >= 0),
      channels INTEGER NOT NULL CHECK (channels IN (1, 2)),
      sampleRate INTEGER NOT NULL CHECK (sampleRate > 0),
      analysisState TEXT NOT NULL
        CHECK (analysisState IN ('pending', 'analyzing', 'done', 'failed')),
      failureReason TEXT,
      keyRoot INTEGER CHECK (keyRoot BETWEEN 0 AND 11),
      keyMode TEXT CHECK (keyMode IN ('major', 'minor')),
      tempoBpm REAL,
      capo INTEGER NOT NULL CHECK (capo BETWEEN 0 AND 11),
      transpose INTEGER NOT NULL CHECK (transpose BETWEEN -11 AND 11),
      lastPositionMs INTEGER NOT NULL,
      capoSuggestionDismissed INTEGER NOT NULL,
      loopStartMs INTEGER,
      loopEndMs INTEGER,
      speedPercent INTEGER NOT NULL,
      trainerEnabled INTEGER NOT NULL,
      countInEnabled INTEGER NOT NULL
    ) STRICT`,

    `CREATE TABLE audioIndexes (
      projectId TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
      audioIndex TEXT NOT NULL
    ) STRICT`,

    `CREATE TABLE charts (
      projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
      edition TEXT NOT NULL CHECK (edition IN ('detected', 'corrected')),
      keyRoot INTEGER CHECK (keyRoot BETWEEN 0 AND 11),
      keyMode TEXT CHECK (keyMode IN ('major', 'minor')),
      tempoBpm REAL,
      tuningCents REAL,
      parts TEXT NOT NULL,
      beatsMs TEXT NOT NULL,
      beatPlaces TEXT NOT NULL,
      PRIMARY KEY (projectId, edition)
    ) STRICT`,

    `CREATE TABLE chordSegments (
      projectId TEXT NOT NULL,
      edition TEXT NOT NULL,
      id INTEGER NOT NULL,
      startMs INTEGER NOT NULL CHECK (startMs >= 0),
      endMs INTEGER NOT NULL CHECK (endMs >= startMs),
      root INTEGER CHECK (root BETWEEN 0 AND 11),
      quality TEXT NOT NULL CHECK (
        quality IN ('maj', 'min', '7', 'maj7', 'm7', 'dim', 'aug', 'sus2', 'sus4')
      ),
      bass INTEGER CHECK (bass BETWEEN 0 AND 11),
      confidence REAL NOT NULL CHECK (confidence BETWEEN 0 AND 1),
      alternatives TEXT NOT NULL,
      PRIMARY KEY (projectId, edition, id),
      FOREIGN KEY (projectId, edition) REFERENCES charts ON DELETE CASCADE
    ) STRICT, WITHOUT ROWID`,
  ],
];
