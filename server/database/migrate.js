import { readFile } from "node:fs/promises";
import { Sequelize } from "sequelize";
import { Umzug } from "umzug";
import { lockNamed, query } from "./sql.js";

// Umzug's own storage takes no transaction, so a crash could part a migration from its record.
const storage = {
  async executed({ context }) {
    await query(
      context,
      "CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)",
    );
    const rows = await query(context, "SELECT name FROM migrations");
    return rows.map(({ name }) => name);
  },
  logMigration: ({ name, context }) =>
    query(context, "INSERT INTO migrations VALUES ($name)", { name }),
  unlogMigration: ({ name, context }) =>
    query(context, "DELETE FROM migrations WHERE name = $name", { name }),
};

const migrations = {
  glob: ["migrations/*.sql", { cwd: import.meta.dirname }],
  resolve: ({ name, path, context }) => ({
    name,
    up: async () => query(context, await readFile(path, "utf8")),
  }),
};

// On a connection of its own, as a migration may outlast the timeouts that requests have.
export async function migrate(databaseUrl) {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    dialectOptions: { connectionTimeoutMillis: 10_000 },
  });
  try {
    await sequelize.transaction(async (transaction) => {
      const context = { sequelize, transaction };
      await lockNamed(context, "migrations");
      await new Umzug({ migrations, storage, context }).up();
    });
  } finally {
    await sequelize.close();
  }
}
