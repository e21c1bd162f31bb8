// Hand-written SQL, through Sequelize. Values are always bound; only our own names are interpolated.

export async function query({ sequelize, transaction }, sql, bind) {
  const [rows] = await sequelize.query(sql, { bind, transaction });
  return rows;
}

export async function queryOne(context, sql, bind) {
  const [row] = await query(context, sql, bind);
  return row;
}

export function columnList(names, table) {
  const prefix = table ? `${table}.` : "";
  return names.map((name) => `${prefix}"${name}"`).join(", ");
}

// Held until the transaction ends, across every process.
export function lockNamed(context, name) {
  return query(context, "SELECT pg_advisory_xact_lock(hashtext($name))", {
    name,
  });
}

// These two write any number of plain records in one statement, without the cost of model instances.
export async function insertRecords(context, { tableName }, records) {
  if (records.length === 0) return;
  const columns = columnList(Object.keys(records[0]));
  await query(
    context,
    `INSERT INTO ${tableName} (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::${tableName}, $records)`,
    { records: JSON.stringify(records) },
  );
}

export async function updateRecords(context, model, records) {
  if (records.length === 0) return;
  const { tableName, primaryKeyAttributes: keys } = model;
  const fields = Object.keys(records[0]).filter((name) => !keys.includes(name));
  // The planner cannot count the records, so their first keys are listed to keep it on the index.
  await query(
    context,
    `UPDATE ${tableName} stored SET (${columnList(fields)}) = ROW(${columnList(fields, "given")})
     FROM json_populate_recordset(NULL::${tableName}, $records) given
     WHERE (${columnList(keys, "stored")}) = (${columnList(keys, "given")})
       AND stored."${keys[0]}" = ANY ($firstKeys)`,
    {
      records: JSON.stringify(records),
      firstKeys: records.map((record) => record[keys[0]]),
    },
  );
}
