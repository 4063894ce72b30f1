export type SqlValue = string | number | Uint8Array;

/** The part of expo-sqlite's `SQLiteDatabase` that the repository uses. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getFirstAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row | null>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}
