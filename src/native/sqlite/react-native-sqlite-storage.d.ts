/** The part of the library's callback API that the driver uses. The package ships no types. */
declare module 'react-native-sqlite-storage' {
  type Value = string | number | null;

  /** Often a plain object instead of an `Error`. */
  export interface SqliteFailure {
    message: string;
  }

  export interface SqliteDatabase {
    executeSql(
      sql: string,
      parameters: Value[],
      onSuccess: (result: { rows: { raw(): Record<string, Value>[] } }) => void,
      onFailure: (failure: SqliteFailure) => void,
    ): void;
    sqlBatch(
      statements: [sql: string, parameters: Value[]][],
      onSuccess: () => void,
      onFailure: (failure: SqliteFailure) => void,
    ): void;
  }

  const SQLite: {
    openDatabase(
      options: { name: string; location: 'default' },
      onSuccess: (database: SqliteDatabase) => void,
      onFailure: (failure: SqliteFailure) => void,
    ): void;
  };
  export default SQLite;
}
