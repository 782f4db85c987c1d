export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  /** Exactly one statement, valid in SQLite 3.9 (Android 7). */
  sql: string;
  parameters?: SqlValue[];
}

/** The connection to one SQLite database. Every method rejects with an `Error`. */
export interface SqlDriver {
  /** Opens the database with foreign keys enforced. Can be called again after a failure. */
  open: () => Promise<void>;
  /** Android binds query parameters as strings and null as '', so null is not accepted. */
  queryRows: (sql: string, parameters?: (string | number)[]) => Promise<SqlRow[]>;
  /** Runs `statements` in one transaction: all of them are committed, or none. */
  executeBatch: (statements: SqlStatement[]) => Promise<void>;
}
