export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the repositories use. */
export interface SqlDatabase {
  /** Runs one or more statements that take no parameters. */
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}
