import type { SqlRow, SqlStatement, SqlValue } from './SqlDriver';

type ColumnEncoding = 'plain' | 'boolean' | 'json';

export interface Table<Entity> {
  decodeRow: (row: SqlRow) => Entity;
  buildInsert: (entity: Entity) => SqlStatement;
  buildUpsert: (entity: Entity) => SqlStatement[];
}

/** Maps an entity to the table whose columns have the names of its fields. */
export function defineTable<Entity extends object>(
  tableName: string,
  keyColumns: (keyof Entity & string)[],
  encodings: Record<keyof Entity, ColumnEncoding>,
): Table<Entity> {
  const columns = Object.keys(encodings) as (keyof Entity & string)[];
  const valueColumns = columns.filter(column => !keyColumns.includes(column));

  const insertInto = `INSERT INTO ${tableName} (${columns.map(name => `"${name}"`).join(', ')})`;
  const placeholders = columns.map(() => '?').join(', ');
  const assignments = valueColumns.map(name => `"${name}" = ?`).join(', ');
  const keyCondition = keyColumns.map(name => `"${name}" = ?`).join(' AND ');

  const encodeFields = (entity: Entity, names: (keyof Entity)[]) =>
    names.map(name => encodeValue(entity[name], encodings[name]));

  return {
    decodeRow: row =>
      Object.fromEntries(
        columns.map(name => [name, decodeValue(row[name] ?? null, encodings[name])]),
      ) as Entity,

    buildInsert: entity => ({
      sql: `${insertInto} VALUES (${placeholders})`,
      parameters: encodeFields(entity, columns),
    }),

    // SQLite 3.9 has no UPSERT. INSERT OR REPLACE would delete the row's children, and
    // INSERT OR IGNORE would hide a violated constraint.
    buildUpsert: entity => [
      {
        sql: `UPDATE ${tableName} SET ${assignments} WHERE ${keyCondition}`,
        parameters: encodeFields(entity, [...valueColumns, ...keyColumns]),
      },
      {
        sql: `${insertInto} SELECT ${placeholders}
          WHERE NOT EXISTS (SELECT 1 FROM ${tableName} WHERE ${keyCondition})`,
        parameters: encodeFields(entity, [...columns, ...keyColumns]),
      },
    ],
  };
}

function encodeValue(value: unknown, encoding: ColumnEncoding): SqlValue {
  if (value === null || encoding === 'plain') {
    return value as SqlValue;
  }
  return encoding === 'boolean' ? Number(value) : JSON.stringify(value);
}

function decodeValue(value: SqlValue, encoding: ColumnEncoding): unknown {
  if (value === null || encoding === 'plain') {
    return value;
  }
  return encoding === 'boolean' ? value === 1 : JSON.parse(String(value));
}
