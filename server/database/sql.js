// Hand-written SQL, through Sequelize. Values are always bound; only our own names are interpolated.

export async function query({ sequelize, transaction }, sql, bind) {
  const [rows] = await sequelize.query(sql, { bind, transaction });
  // The driver's own array lingers until a full garbage collection, and would keep the rows with it.
  return rows.splice(0);
}

export async function queryOne(context, sql, bind) {
  const [row] = await query(context, sql, bind);
  return row;
}

function columnList(names, table) {
  const prefix = table ? `${table}.` : "";
  return names.map((name) => `${prefix}"${name}"`).join(", ");
}

// Held until the transaction ends, across every process.
export function lockNamed(context, name) {
  return query(context, "SELECT pg_advisory_xact_lock(hashtext($name))", {
    name,
  });
}

function recordsIn(parameter, tableName) {
  return `json_populate_recordset(NULL::${tableName}, ${parameter})`;
}

export function inserting({ tableName }, records) {
  function toSql(bind) {
    const columns = columnList(Object.keys(records[0]));
    return `INSERT INTO ${tableName} (${columns})
      SELECT ${columns} FROM ${recordsIn(bind(JSON.stringify(records)), tableName)}`;
  }
  return { records, toSql };
}

export function updating({ tableName, primaryKeyAttributes: keys }, records) {
  function toSql(bind) {
    const fields = Object.keys(records[0]).filter(
      (name) => !keys.includes(name),
    );
    // The planner cannot count the records, so their first keys are listed to keep it on the index.
    const firstKeys = records.map((record) => record[keys[0]]);
    return `UPDATE ${tableName} t SET (${columnList(fields)}) = ROW(${columnList(fields, "r")})
      FROM ${recordsIn(bind(JSON.stringify(records)), tableName)} r
      WHERE (${columnList(keys, "t")}) = (${columnList(keys, "r")})
        AND t."${keys[0]}" = ANY (${bind(firstKeys)})`;
  }
  return { records, toSql };
}

// Runs `inserting` and `updating` of any number of plain records as one statement. That spares
// the busiest commands a model instance for each record, and a round trip for each table.
export async function writeRecords(context, ...writes) {
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const steps = writes
    .filter(({ records }) => records.length > 0)
    .map(({ toSql }, index) => `step${index} AS (${toSql(bind)})`);
  if (steps.length > 0) {
    await query(context, `WITH ${steps.join(", ")} SELECT`, values);
  }
}
