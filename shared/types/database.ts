export type SqlValue = string | number | null;

/** The part of expo-sqlite's asynchronous API that the repositories use. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** Thrown by `openDatabase` while another browser tab holds the database. */
export class DatabaseInUseError extends Error {
  constructor() {
    super('The database is locked by another browser tab.');
    this.name = 'DatabaseInUseError';
  }
}
