// Table and column names come from the code and the schemas; values are always bound.
const ROWS_PER_STATEMENT = 500;

const DECODERS = {
  imported: Boolean,
  watermarked: Boolean,
  isPro: Boolean,
  snapshot: JSON.parse,
};

/** Rows as the app uses them: SQLite has no booleans or objects. */
export async function selectRows(db, sql, params = []) {
  const rows = await db.getAllAsync(sql, params);
  const columns = Object.keys(rows[0] ?? {}).filter(name => name in DECODERS);
  for (const row of rows) {
    columns.forEach(name => (row[name] = DECODERS[name](row[name])));
  }
  return rows;
}

export async function selectRow(db, sql, params) {
  return (await selectRows(db, sql, params))[0] ?? null;
}

export async function selectColumn(db, sql, params) {
  return (await selectRows(db, sql, params)).map(row => Object.values(row)[0]);
}

export async function selectValue(db, sql, params) {
  return (await selectColumn(db, sql, params))[0] ?? null;
}

/** Rows travel as JSON, which costs one native call for hundreds of them. */
export async function insertRows(db, table, rows, verb = 'INSERT') {
  const columns = Object.keys(rows[0] ?? {});
  const values = columns.map(column => `value ->> '${column}'`);
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await db.runAsync(
      `${verb} INTO ${table} (${columns}) SELECT ${values} FROM json_each(?)`,
      [JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT))],
    );
  }
}

/** Only for tables with no children: a replaced row's children would cascade away. */
export function replaceRow(db, table, row) {
  return insertRows(db, table, [row], 'REPLACE');
}

/** @returns {Promise<boolean>} whether any value differed */
export async function updateRow(db, table, id, values) {
  const columns = Object.keys(values);
  const marks = columns.map((_, index) => `?${index + 2}`);
  const {changes} = await db.runAsync(
    `UPDATE ${table} SET (${columns}) = (${marks})
     WHERE id = ?1 AND (${columns}) IS NOT (${marks})`,
    [id, ...Object.values(values)],
  );
  return changes > 0;
}

export function findRow(db, table, id) {
  return selectRow(db, `SELECT * FROM ${table} WHERE id = ?`, [id]);
}

export function deleteRow(db, table, id) {
  return db.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
}

/** Numbers the rows' `sortOrder` by their place in `ids`. */
export function orderRows(db, table, ids) {
  return db.runAsync(
    `UPDATE ${table} SET sortOrder = place.key
     FROM json_each(?) AS place WHERE ${table}.id = place.value`,
    [JSON.stringify(ids)],
  );
}
