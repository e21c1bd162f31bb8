import pg from "pg";

const SERVER_URL =
  process.env.DATABASE_URL || "postgres://postgres@localhost:5432";

function databaseUrl(name) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

async function onServer(work) {
  const client = new pg.Client({
    connectionString: databaseUrl("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Can't connect to PostgreSQL at ${new URL(SERVER_URL).host} (${cause.message || cause.code}). ` +
        "Start it, or set DATABASE_URL to postgres://user:password@host:5432 for a user who may create databases.",
      { cause },
    );
  }
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and answers with its address. */
export async function ensureDatabase(name) {
  await onServer(async (client) => {
    const found = await client.query(
      "SELECT FROM pg_database WHERE datname = $1",
      [name],
    );
    if (found.rowCount === 0) {
      await client.query(`CREATE DATABASE ${client.escapeIdentifier(name)}`);
    }
  });
  return databaseUrl(name);
}

export async function dropDatabase(name) {
  await onServer((client) =>
    client.query(
      `DROP DATABASE IF EXISTS ${client.escapeIdentifier(name)} WITH (FORCE)`,
    ),
  );
}
