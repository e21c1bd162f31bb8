import pg from "pg";
import { ConnectionError, DatabaseError, Sequelize } from "sequelize";
import { defineModels } from "./models.js";

// A query and its rollback must both give up before the app's 15 seconds are over.
export const CONNECTION_OPTIONS = {
  application_name: "hearthstar",
  keepAlive: true,
  connectionTimeoutMillis: 3000,
  query_timeout: 6000,
};

// SQLSTATE: a broken connection, a lack of resources, a shutdown or cancellation, an abandoned transaction.
const AWAY_STATES = /^(08|53|57|25P03)/;

export function connect(databaseUrl) {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    // Times come from the clock that the server is handed.
    define: { timestamps: false },
    pool: { max: 10, acquire: 8000 },
    dialectOptions: {
      ...CONNECTION_OPTIONS,
      statement_timeout: CONNECTION_OPTIONS.query_timeout,
      // Compiling a query takes far longer than running any of ours.
      options: "-c jit=off",
      // Frees a space's lock when the process that held it has been cut off.
      idle_in_transaction_session_timeout: 5000,
    },
  });
  defineModels(sequelize);
  return sequelize;
}

export function isDatabaseAway(error) {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  const answered = error.parent instanceof pg.DatabaseError;
  return !answered || AWAY_STATES.test(error.parent.code);
}
