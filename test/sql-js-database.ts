import initSqlJs from 'sql.js';

import type { Database, SqlValue } from '@/shared/types/database';

interface SqlJsDatabase extends Database {
  /** Returns the database as the bytes of an SQLite file. */
  exportFile(): Uint8Array;
}

const sqlJsModule = initSqlJs();

/** Opens a real, in-memory SQLite database, empty or from the bytes of `file`. */
export async function openSqlJsDatabase(file?: Uint8Array): Promise<SqlJsDatabase> {
  const connection = new (await sqlJsModule).Database(file);

  async function getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = connection.prepare(sql, parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }

  return {
    execAsync: async (sql) => void connection.exec(sql),
    runAsync: async (sql, parameters) => connection.run(sql, parameters),
    getAllAsync,
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      (await getAllAsync<Row>(sql, parameters))[0] ?? null,
    async withTransactionAsync(task) {
      try {
        connection.run('BEGIN');
        await task();
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    },
    exportFile: () => connection.export(),
  };
}
