import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlDatabase, SqlValue } from '@/services/storage/SqlDatabase';

/** expo-sqlite's async API on sql.js, the WebAssembly build of SQLite. */
export class SqlJsDatabase implements SqlDatabase {
  /** Every statement run so far. */
  readonly statements: { source: string; parameters: SqlValue[] }[] = [];
  /** Called before each statement. Throw to make the statement fail. */
  onStatement: (source: string) => void = () => {};

  private connection: any = null;

  /** `file` holds the bytes of an existing database file. */
  constructor(private readonly file?: Uint8Array) {}

  async open() {
    const { Database } = await initSqlJs();
    this.connection ??= new Database(this.file?.slice());
    return this;
  }

  /** Returns the database file. An open transaction is rolled back, as when the app is killed. */
  exportFile(): Uint8Array | undefined {
    if (this.connection === null) return this.file;
    const file = this.connection.export();
    // sql.js reopens the connection in export(), which resets its pragmas.
    this.connection.exec('PRAGMA foreign_keys = ON');
    return file;
  }

  /** Frees the WebAssembly memory, which the garbage collector does not reclaim. */
  close() {
    this.connection?.close();
  }

  async execAsync(source: string) {
    this.recordStatement(source, []);
    this.connection.exec(source);
  }

  async runAsync(source: string, parameters: SqlValue[]) {
    await this.getAllAsync(source, parameters);
    return { changes: this.connection.getRowsModified() as number };
  }

  async getFirstAsync<Row>(source: string, parameters: SqlValue[]) {
    const [row] = await this.getAllAsync<Row>(source, parameters);
    return row ?? null;
  }

  async getAllAsync<Row>(source: string, parameters: SqlValue[]) {
    this.recordStatement(source, parameters);
    const statement = this.connection.prepare(source);
    try {
      statement.bind(parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  async withTransactionAsync(task: () => Promise<void>) {
    try {
      await this.execAsync('BEGIN');
      await task();
      await this.execAsync('COMMIT');
    } catch (error) {
      await this.execAsync('ROLLBACK');
      throw error;
    }
  }

  private recordStatement(source: string, parameters: SqlValue[]) {
    this.statements.push({ source, parameters });
    this.onStatement(source);
  }
}
