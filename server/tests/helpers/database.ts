export async function countRows(pool, tableName) {
  const { rowCount } = await pool.query(`SELECT FROM ${tableName}`)
  return rowCount
}

/** Returns every row of every table as one string. */
export async function dumpDatabase(pool) {
  const { rows } = await pool.query(`SELECT schema_to_xml('public', false, false, '') AS dump`)
  return rows[0].dump
}
