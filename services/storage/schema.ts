import type { SqlDatabase } from './SqlDatabase';

/** Entry n upgrades schema version n to n + 1. Append only: a released entry never changes. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE banks (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    source TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    product_name TEXT NOT NULL,
    firmware_version TEXT NOT NULL,
    content_hash INTEGER NOT NULL DEFAULT 0,
    preview_index INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX banks_by_update ON banks (updated_at);
  CREATE INDEX banks_by_content ON banks (content_hash, product_name, firmware_version, updated_at);

  CREATE TABLE patterns (
    bank_id TEXT NOT NULL REFERENCES banks (id) ON DELETE CASCADE,
    pattern_index INTEGER NOT NULL,
    is_backup INTEGER NOT NULL,
    block BLOB NOT NULL,
    is_source_block INTEGER NOT NULL,
    tempo INTEGER NOT NULL,
    block_hash INTEGER NOT NULL,
    is_cleared INTEGER NOT NULL,
    PRIMARY KEY (bank_id, pattern_index)
  ) WITHOUT ROWID;
  CREATE INDEX backup_patterns_by_hash ON patterns (block_hash) WHERE is_backup = 1;

  CREATE TABLE selection (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    bank_id TEXT NOT NULL,
    pattern_index INTEGER NOT NULL
  );

  CREATE TABLE send_record (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    backup_bank_id TEXT NOT NULL REFERENCES banks (id) ON DELETE CASCADE,
    bank_name TEXT NOT NULL,
    target_blocks BLOB NOT NULL
  );
  `,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** A commit survives a power loss. On iOS only `fullfsync` flushes the drive's own cache. */
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA foreign_keys = ON;
`;

export class UnsupportedSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`Database schema version ${storedVersion} is newer than version ${SCHEMA_VERSION}`);
    this.name = 'UnsupportedSchemaError';
  }
}

/** Configures the connection and applies the missing migrations in one transaction. */
export async function prepareDatabase(database: SqlDatabase): Promise<void> {
  const [{ user_version: storedVersion }] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > SCHEMA_VERSION) throw new UnsupportedSchemaError(storedVersion);

  await database.execAsync(CONNECTION_PRAGMAS);
  if (storedVersion === SCHEMA_VERSION) return;

  await database.withTransactionAsync(async () => {
    for (const migration of MIGRATIONS.slice(storedVersion)) await database.execAsync(migration);
    await database.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
