export const FORMAT_VERSION = 1;

/** Each object in the file, by name. */
export const SCHEMA = {
  // Small rows, so that listing and filtering never page through output.
  // `seq` counts up by one, which keeps the index of trigrams compact.
  runs: `CREATE TABLE runs (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    buttonId TEXT,
    buttonLabel TEXT NOT NULL,
    hostId TEXT,
    hostName TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    durationMs INTEGER NOT NULL,
    status TEXT NOT NULL,
    exitCode INTEGER,
    errorMessage TEXT
  )`,
  runsByTime: 'CREATE INDEX runsByTime ON runs (startedAt)',
  runsByHost: 'CREATE INDEX runsByHost ON runs (hostId, startedAt)',

  texts: `CREATE TABLE texts (
    seq INTEGER PRIMARY KEY,
    command TEXT NOT NULL,
    output TEXT NOT NULL
  )`,

  // Runs in progress, each a LogEntry in JSON. Saving one writes a single page.
  drafts: `CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    entry TEXT NOT NULL
  ) WITHOUT ROWID`,

  // Which runs hold each three characters of folded text. Storing where they
  // are as well would more than double the file.
  trigrams: `CREATE VIRTUAL TABLE trigrams USING fts5 (
    folded,
    tokenize = 'trigram case_sensitive 1',
    detail = none,
    content = '',
    contentless_delete = 1
  )`,
  trigramList:
    'CREATE VIRTUAL TABLE trigramList USING fts5vocab (trigrams, instance)',

  // Has its one row while `trigrams` still holds traces of deleted runs.
  scrub: `CREATE TABLE scrub (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    changesBefore INTEGER
  )`,
};
